export { default } from '../screens/barcode/BarcodeEditorScreen';
