export { default } from '../../screens/pdf/ExtractTextScreen';
