/** Downloads the file: expo-sharing cannot share files in a browser. */
export async function shareFile({ name, content, encoding, mimeType }) {
  const body =
    encoding === 'base64' ? Uint8Array.from(atob(content), (char) => char.charCodeAt(0)) : content;
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([body], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60000);
}
