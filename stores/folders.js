import { folderSchema } from '../utils/records/folder';
import { defineCollection } from './defineCollection';

export const folders = defineCollection({ key: 'folders', label: 'Folders', schema: folderSchema });
