export { default } from '../../screens/pdf/PdfTabScreen';
