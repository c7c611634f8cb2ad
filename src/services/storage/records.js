// Writes follow the tap that asked for them, one at a time, and wait here until they succeed.
import { RECORD_LABELS, RECORD_NAMES, WRITE_RETRY_MS } from '../../constants/recordNames';
import { logFailure } from '../log';
import { showProblem } from '../notices';
import { readCopies, writeCopies } from './copies';

/** By record name: `{ record, data }` to replace what is stored, or `{ record, edit }`. */
const waiting = new Map();
let isFlushDue = false;
let lastWrite = Promise.resolve();
let lastRepair = Promise.resolve();

export const kindOf = (name) => name.replace(/:.*/, ':');
export const labelOf = ({ name }) => RECORD_LABELS[kindOf(name)];
export const pause = () => new Promise((resolve) => setTimeout(resolve, 0));

const inTurn = (task) => (lastWrite = lastWrite.then(task));

async function commit(change) {
  const { record, data, edit } = change;
  try {
    await writeCopies(record, edit ? edit((await readCopies(record)).data) : data);
    if (waiting.get(record.name) === change) waiting.delete(record.name);
    return true;
  } catch (cause) {
    logFailure(`Writing ${record.name}`, cause);
    return false;
  }
}

async function commitWaiting(hasWarned) {
  isFlushDue = false;
  for (const change of waiting.values()) {
    if ((await commit(change)) || hasWarned) continue;
    hasWarned = true;
    showProblem("Couldn't save", 'Your changes are kept while the app is open. It will try again.');
    setTimeout(() => inTurn(() => commitWaiting(true)), WRITE_RETRY_MS);
  }
}

/** Writes all that is waiting, earlier failures included. */
export const flushStorage = () => inTurn(() => commitWaiting(false));

function enqueue(change) {
  waiting.set(change.record.name, change);
  if (!isFlushDue) pause().then(flushStorage);
  isFlushDue = true;
}

/** Replaces a record's data soon. Null empties it. */
export const writeRecord = (record, data) => enqueue({ record, data });

/** Applies `edit(storedData)` soon, perhaps more than once. */
export function editRecord(record, edit) {
  const earlier = waiting.get(record.name)?.edit ?? ((stored) => stored);
  enqueue({ record, edit: (stored) => edit(earlier(stored)) });
}

/** A record's data, or null if it has none, which for one that `isListed` is a loss. May reject. */
export async function readRecord(record) {
  const { data, remains, needsRepair } = await readCopies(record);
  const isLost = data === undefined && (remains || record.isListed);
  if (isLost) showProblem('Saved data was damaged', `Couldn't recover ${labelOf(record)}.`);
  if (isLost && remains) writeRecord({ name: RECORD_NAMES.damaged + record.name }, remains);
  if (isLost || needsRepair) {
    // Repairs join the line one by one, so that a tap's write never waits behind them all.
    const repair = { record, edit: (stored = data ?? null) => stored };
    lastRepair = lastRepair.then(pause).then(() => inTurn(() => commit(repair)));
  }
  return data ?? null;
}
