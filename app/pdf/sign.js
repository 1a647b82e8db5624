export { default } from '../../screens/pdf/stamp/SignScreen';
