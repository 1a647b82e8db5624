export { default } from '../screens/scan/ScanImageScreen';
