export { default } from '../../screens/pdf/stamp/AddQrScreen';
