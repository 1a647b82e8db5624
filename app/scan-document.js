export { default } from '../screens/documents/DocumentScannerScreen';
