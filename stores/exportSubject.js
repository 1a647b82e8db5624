import { create } from 'zustand';

/** What the Export sheet shows. A subject holds functions, so it cannot travel in a route. */
export const useExportSubject = create(() => ({ subject: undefined }));
