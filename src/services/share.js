import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Offers a file in the share sheet. Closing the sheet without sharing also resolves. */
export async function shareFile({ name, content, encoding, mimeType, uti }) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content, { encoding });
  await shareAsync(file.uri, { mimeType, UTI: uti });
}
