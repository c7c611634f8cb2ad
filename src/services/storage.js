// The only door to AsyncStorage. A record is `{ name, accepts(data), salvage?(text) }`.
// docs/storage.md describes the format and what each kind of fault leads to.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { FORMAT_VERSION, KEY_PREFIX } from '../constants/recordNames';
import { showProblem } from './notices';

/** Changes not yet on disk: record name → `{ record, changes }`. */
const waiting = new Map();
let lastFlush = Promise.resolve();
let flushTimer = null;

/** A record's data, null for an emptied record, or undefined if the text is unreadable. */
function decode(text, { accepts }) {
  try {
    const { version, data } = JSON.parse(text);
    return version === FORMAT_VERSION && (data === null || accepts(data)) ? data : undefined;
  } catch {
    return undefined;
  }
}

/** An unreadable value is never touched: its record moves on to the same key with a "+" added. */
async function locate(record) {
  let salvaged = null;
  for (let key = KEY_PREFIX + record.name; ; key += '+') {
    const text = await AsyncStorage.getItem(key);
    if (text === null) return { key, data: salvaged, isDamaged: key.endsWith('+') };
    const data = decode(text, record);
    if (data !== undefined) return { key, data, isDamaged: false };
    salvaged = record.salvage?.(text) ?? null;
  }
}

/** Every write starts from a fresh read, so a value that cannot be read is never replaced. */
async function commit(record, changes) {
  const { key, data: stored } = await locate(record);
  const data = changes.reduce((current, change) => change(current), stored);
  if (data === null && !key.endsWith('+')) await AsyncStorage.removeItem(key);
  else await AsyncStorage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, data }));
}

const changesWaiting = ({ name }) => waiting.get(name)?.changes ?? [];

async function commitWaiting() {
  const batch = [...waiting.values()];
  waiting.clear();
  let hasFailed = false;
  for (const { record, changes } of batch) {
    try {
      await commit(record, changes);
    } catch {
      hasFailed = true;
      waiting.set(record.name, { record, changes: [...changes, ...changesWaiting(record)] });
    }
  }
  if (hasFailed) {
    showProblem("Couldn't save", 'Your changes are kept while the app is open. Is storage full?');
  }
}

/** Writes all that is waiting, earlier failures included. */
export function flushStorage() {
  clearTimeout(flushTimer);
  flushTimer = null;
  lastFlush = lastFlush.then(commitWaiting);
  return lastFlush;
}

function enqueue(record, changes) {
  waiting.set(record.name, { record, changes });
  flushTimer ??= setTimeout(flushStorage, 0);
}

/** Applies `change(storedData)` soon, without making the caller wait. It may be applied twice. */
export const changeRecord = (record, change) =>
  enqueue(record, [...changesWaiting(record), change]);

/** Replaces a record's data soon. Null removes it. */
export const writeRecord = (record, data) => enqueue(record, [() => data]);

/** A record's data, or null if there is none. Rejects if storage fails. */
export async function readRecord(record) {
  const { data, isDamaged } = await locate(record);
  if (isDamaged) {
    showProblem('Some saved data was damaged', 'All that could be read has been kept.');
    changeRecord(record, (salvaged) => salvaged);
  }
  return data;
}

export async function listRecordNames() {
  const names = (await AsyncStorage.getAllKeys())
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => key.slice(KEY_PREFIX.length).replace(/\++$/, ''));
  return [...new Set(names)];
}
