import { fromByteArray } from 'base64-js';
import { setImageAsync, setStringAsync } from 'expo-clipboard';

export const copyText = (text) => setStringAsync(text);

export const copyImage = (pngBytes) => setImageAsync(fromByteArray(pngBytes));
