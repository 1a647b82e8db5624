export { default } from '../../screens/pdf/SplitScreen';
