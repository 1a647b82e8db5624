import { codeScene } from './codeScene';

/** A code by itself, as the Export sheet takes it. */
export const codeSubject = (name, code) => ({ name, sceneAt: () => codeScene(code) });
