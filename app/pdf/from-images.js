export { default } from '../../screens/pdf/ImagesToPdfScreen';
