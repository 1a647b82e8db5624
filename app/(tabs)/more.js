export { default } from '../../screens/hubs/MoreScreen';
