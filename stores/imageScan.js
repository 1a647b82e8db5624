import { create } from 'zustand';

/** The last picture searched: `{ image, codes, isThorough }`. It is kept only in memory. */
export const useImageScan = create(() => ({ image: null, codes: [], isThorough: false }));
