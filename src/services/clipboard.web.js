// expo-clipboard reports a denied write as a success on web, so this asks the browser itself.
export const writeClipboard = (text) => navigator.clipboard.writeText(text).then(() => true);
