export { default } from '../screens/designer/DesignerScreen';
