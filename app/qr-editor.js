export { default } from '../screens/qr/QrEditorScreen';
