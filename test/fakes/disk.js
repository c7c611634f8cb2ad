const ROW_LIMIT = 2 * 1024 * 1024;
const DATABASE_LIMIT = 6 * 1024 * 1024;

/**
 * AsyncStorage with Android's default limits and faults on demand. `failsRead(key)` and
 * `failsWrite(key)` decide what rejects; the app stops dead after `writesUntilStop` more writes.
 */
export function createDisk() {
  let connection = null;
  const disk = {
    values: new Map(),
    writes: [],
    failsRead: () => false,
    failsWrite: () => false,
    writesUntilStop: Infinity,
    fill: (entries) => Object.entries(entries).forEach(([key, text]) => disk.values.set(key, text)),
    data: (name) => JSON.parse(disk.values.get(`randomcolor:${name}`)).data,

    /** Storage for one run of the app. Calls from earlier runs never return. */
    connect() {
      const own = (connection = {});
      const call =
        (work) =>
        async (...args) => {
          await null;
          return connection === own ? work(...args) : new Promise(() => {});
        };
      function write(key, text) {
        if (disk.writesUntilStop-- <= 0) {
          connection = null;
          return new Promise(() => {});
        }
        let size = text?.length ?? 0;
        disk.values.forEach((other, otherKey) => (size += otherKey === key ? 0 : other.length));
        if (disk.failsWrite(key) || size > DATABASE_LIMIT)
          throw new Error('database or disk is full');
        disk.writes.push({ key, text });
        return void (text === undefined ? disk.values.delete(key) : disk.values.set(key, text));
      }
      return {
        getItem: call((key) => {
          const text = disk.values.get(key) ?? null;
          if (disk.failsRead(key) || text?.length > ROW_LIMIT) throw new Error('Read failed');
          return text;
        }),
        getAllKeys: call(() => {
          if (disk.failsRead('*')) throw new Error('Read failed');
          return [...disk.values.keys()];
        }),
        setItem: call(write),
        removeItem: call(write),
      };
    },
  };
  return disk;
}

jest.mock('@react-native-async-storage/async-storage', () => globalThis.device.disk.connect());
