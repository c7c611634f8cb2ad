import { shallow } from 'zustand/shallow';
import { showProblem } from '../notices';
import { NEWER_FORMAT } from './copies';
import { labelOf, readRecord, writeRecord } from './records';

/**
 * Fills a store from its record, through `record.toState` if it has one, then writes `select(state)`
 * back whenever that changes. After a failed read it writes nothing, so what is stored stays whole.
 */
export async function keepStored(store, record, select) {
  try {
    const data = await readRecord(record);
    if (data) store.setState(record.toState?.(data) ?? data);
  } catch (cause) {
    const until = `Changes to ${labelOf(record)} won't be saved until you`;
    if (cause === NEWER_FORMAT) showProblem('Saved by a newer version', `${until} update the app.`);
    else showProblem("Couldn't read saved data", `${until} restart the app.`);
    return;
  }
  store.subscribe((state, previous) => {
    const data = select(state);
    if (!shallow(data, select(previous))) writeRecord(record, data);
  });
}
