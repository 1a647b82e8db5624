import { textNoteSchema } from '../utils/records/textNote';
import { defineCollection } from './defineCollection';

export const notes = defineCollection({ key: 'notes', label: 'Notes', schema: textNoteSchema });
