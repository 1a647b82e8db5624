export { default } from '../screens/library/FoldersScreen';
