import { create } from 'zustand';

/** What Text Result shows, handed over in memory so that no text goes into a URL. */
export const useTextResult = create(() => ({ pages: [], sourceDocId: undefined }));
