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
};
