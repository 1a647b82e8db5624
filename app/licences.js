export { default } from '../screens/settings/LicencesScreen';
