export { default } from '../screens/signatures/SignaturesScreen';
