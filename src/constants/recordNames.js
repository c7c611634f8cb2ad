export const KEY_PREFIX = 'randomcolor:';
export const FORMAT_VERSION = 1;

/** A name that ends in a colon is followed by an id. See docs/storage.md. */
export const RECORD_NAMES = {
  settings: 'settings',
  generator: 'generator',
  entitlement: 'entitlement',
  testStore: 'test-store',
  colors: 'colors:',
  palette: 'palette:',
  deleted: 'deleted',
  damaged: 'damaged:',
};

/** What a message calls each kind of record. */
export const RECORD_LABELS = {
  [RECORD_NAMES.settings]: 'your settings',
  [RECORD_NAMES.generator]: 'your color history',
  [RECORD_NAMES.entitlement]: 'your saved Pro status',
  [RECORD_NAMES.testStore]: 'the test store',
  [RECORD_NAMES.colors]: 'some saved colors',
  [RECORD_NAMES.palette]: 'a palette',
  [RECORD_NAMES.deleted]: 'the list of deleted colors',
};

/** Saved colors per stored value: about 14 KB, far from Android's 2 MB row limit. */
export const PAGE_SIZE = 100;

/** The archive is read this many records at a time, so that taps get their turn. */
export const READ_BATCH_SIZE = 25;

/** A call to storage that has not answered by now counts as failed. */
export const STORAGE_PATIENCE_MS = 3000;

/** How soon a failed write is tried again unasked. */
export const WRITE_RETRY_MS = 1000;
