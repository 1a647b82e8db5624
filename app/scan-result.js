export { default } from '../screens/scan/ScanResultScreen';
