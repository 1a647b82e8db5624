import { create } from 'zustand';

const EVERY_CODE = { shelf: 'codes', query: '', filterId: 'all' };

/** What the Library tab shows. With each new `visit` its list starts from the top. */
export const useLibraryView = create(() => ({ ...EVERY_CODE, visit: 0 }));

/** Turns the Library to its codes, all of them or those of one filter or folder. */
export const showInLibrary = (filterId = 'all') =>
  useLibraryView.setState(({ visit }) => ({ ...EVERY_CODE, filterId, visit: visit + 1 }));
