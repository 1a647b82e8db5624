export { default } from '../../screens/hubs/CreateScreen';
