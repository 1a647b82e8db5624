export { default } from '../../screens/pdf/PdfResultScreen';
