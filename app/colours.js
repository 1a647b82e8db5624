export { default } from '../screens/colours/ColorPickerScreen';
