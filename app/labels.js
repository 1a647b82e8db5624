export { default } from '../screens/export/LabelsScreen';
