export { default } from '../screens/text/TextResultScreen';
