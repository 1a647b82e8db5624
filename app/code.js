export { default } from '../screens/library/CodeDetailScreen';
