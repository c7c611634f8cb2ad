/** The share sheet, the print dialog and the cache folder. */
export const createOutlets = () => ({
  share: jest.fn(async () => {}),
  print: jest.fn(async () => {}),
  files: new Map(),
});

jest.mock('expo-sharing', () => ({ shareAsync: globalThis.device.share }));
jest.mock('expo-print', () => ({ printAsync: globalThis.device.print }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(folder, name) {
    this.uri = `${folder}/${name}`;
    this.create = ({ overwrite = false } = {}) => {
      if (!overwrite && globalThis.device.files.has(this.uri)) throw new Error('File exists');
      globalThis.device.files.set(this.uri, null);
    };
    this.write = (content, { encoding }) =>
      globalThis.device.files.set(this.uri, { content, encoding });
  },
}));
