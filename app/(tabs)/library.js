export { default } from '../../screens/library/LibraryScreen';
