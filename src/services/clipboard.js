import { setStringAsync } from 'expo-clipboard';

/** Resolves to true only if the text is on the clipboard. */
export const writeClipboard = (text) => setStringAsync(text);
