export { default } from '../screens/text/NoteScreen';
