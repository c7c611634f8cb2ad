/** expo-clipboard's one call. Each write takes the next of `script`: `{ ms, fails }`. */
export function createClipboard() {
  const clipboard = {
    text: null,
    script: [],
    async setStringAsync(text) {
      const { ms, fails } = clipboard.script.shift() ?? {};
      if (ms) await new Promise((resolve) => setTimeout(resolve, ms));
      if (fails === 'rejection') throw new Error('Denied');
      if (fails === 'false') return false;
      clipboard.text = text;
      return true;
    },
  };
  return clipboard;
}
