export { default } from '../../screens/pdf/PdfToImagesScreen';
