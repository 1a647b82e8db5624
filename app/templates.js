export { default } from '../screens/templates/TemplateGalleryScreen';
