import { printAsync } from 'expo-print';

/** Opens the print dialog. iOS rejects when it is closed without printing, which is no failure. */
export async function printHtml(html) {
  try {
    await printAsync({ html });
  } catch (error) {
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
