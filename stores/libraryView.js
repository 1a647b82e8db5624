import { create } from 'zustand';

const EVERY_CODE = { shelf: 'codes', query: '', filterId: 'all' };

/** What the Library tab shows. */
export const useLibraryView = create(() => EVERY_CODE);

/** Turns the Library to its codes, all of them or those of one filter or folder. */
export const showInLibrary = (filterId = 'all') =>
  useLibraryView.setState({ ...EVERY_CODE, filterId });
