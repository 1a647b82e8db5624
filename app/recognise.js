export { default } from '../screens/text/RecogniseScreen';
