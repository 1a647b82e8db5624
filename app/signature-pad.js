export { default } from '../screens/signatures/SignaturePadScreen';
