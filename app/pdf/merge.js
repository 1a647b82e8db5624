export { default } from '../../screens/pdf/MergeScreen';
