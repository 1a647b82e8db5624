export { default } from '../screens/documents/ScanPageScreen';
