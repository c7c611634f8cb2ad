import { shallow } from 'zustand/shallow';
import { showProblem } from '../services/notices';
import { readRecord, writeRecord } from '../services/storage';

/**
 * Fills a store from its record, then writes `select(state)` back whenever that changes. After a
 * failed read the store runs from memory and writes nothing, so the stored value stays whole.
 */
export async function keepStored(store, record, select) {
  try {
    const data = await readRecord(record);
    if (data) store.setState(data);
  } catch {
    showProblem("Couldn't read saved data", 'Nothing was erased. Restart the app to try again.');
    return;
  }
  store.subscribe((state, previous) => {
    const data = select(state);
    if (!shallow(data, select(previous))) writeRecord(record, data);
  });
}
