export { default } from '../../screens/scan/ScannerScreen';
