// Saved colors are spread over small pages, so that one star rewrites one page.
import { nanoid } from 'nanoid/non-secure';
import { PAGE_SIZE, READ_BATCH_SIZE, RECORD_NAMES } from '../../constants/recordNames';
import { isHex } from '../../utils/color/space';
import { isSpecimen } from '../../utils/color/specimen';
import { logFailure } from '../log';
import { NEWER_FORMAT, NO_ANSWER, listNames } from './copies';
import { editRecord, kindOf, pause, readRecord, writeRecord } from './records';

const { colors: PAGE, palette: PALETTE, deleted: DELETED } = RECORD_NAMES;

const isTime = (value) => typeof value === 'string' && !Number.isNaN(Date.parse(value));

const SHAPES = {
  [PAGE]: (colors) => colors.every((saved) => isSpecimen(saved) && isTime(saved.savedAt)),
  [PALETTE]: ({ id, name, colorIds, createdAt }) =>
    id && typeof name === 'string' && isTime(createdAt) && colorIds.every(isHex),
  [DELETED]: (notes) => Object.keys(notes).every(isHex),
};
const recordOf = (name) => ({ name, accepts: SHAPES[kindOf(name)], isListed: true });

/** Each known record's data by name: undefined until it has been read. */
const records = new Map();
/** Hex → whether it was deleted, for records that were unread at the time and may still hold it. */
const notes = {};
let status = 'loading';

const allOf = (kind) => [...records].filter(([name, data]) => data && name.startsWith(kind));
const isDeleted = (hex) => notes[hex] ?? records.get(DELETED)?.[hex];

async function load(name) {
  const data = await readRecord(recordOf(name)).catch((cause) => {
    if (cause === NO_ANSWER) throw cause;
    // iOS forgets a key whose read fails. A second read tells that loss from a passing fault.
    return readRecord(recordOf(name));
  });
  records.set(name, data);
}

/** Reads the records that are still unread, and resolves to all that is known. */
export async function readArchive() {
  const failures = [];
  const fail = (cause) => void failures.push(cause);
  const isStuck = () => failures.filter((cause) => cause === NO_ANSWER).length >= READ_BATCH_SIZE;

  for (const name of (await listNames().catch(fail)) ?? []) {
    if (SHAPES[kindOf(name)] && !records.has(name)) records.set(name, undefined);
  }
  const unread = [...records.keys()].filter((name) => records.get(name) === undefined);
  while (unread.length && !isStuck()) {
    await pause();
    await Promise.all(unread.splice(0, READ_BATCH_SIZE).map((name) => load(name).catch(fail)));
  }
  if (failures.length) logFailure('Opening the archive', failures[0]);
  if (failures.some((cause) => cause !== NEWER_FORMAT)) status = 'partial';
  else status = failures.length ? 'newer' : 'whole';

  const colors = allOf(PAGE).flatMap(([, page]) => page);
  const palettes = allOf(PALETTE).map(([, { colorIds, ...rest }]) => ({
    ...rest,
    hexes: colorIds,
  }));
  const deleted = Object.keys({ ...records.get(DELETED), ...notes }).filter(isDeleted);
  return { status, colors, palettes, deleted };
}

function note(hexes, wereDeleted) {
  hexes.forEach((hex) => (notes[hex] = wereDeleted));
  editRecord(recordOf(DELETED), (stored) => ({ ...stored, ...notes }));
}

/** Edits the stored page, which another browser tab may have changed, or else the one in memory. */
function editPage(name, edit) {
  records.set(name, edit(records.get(name) ?? []));
  editRecord(recordOf(name), (stored) => edit(stored ?? records.get(name)));
}

export function storeColor(saved) {
  if (status !== 'whole' || isDeleted(saved.hex)) note([saved.hex], false);
  // A random id cannot collide with a page that has not been read.
  const name = allOf(PAGE).find(([, page]) => page.length < PAGE_SIZE)?.[0] ?? PAGE + nanoid(12);
  editPage(name, (page) => [...page.filter(({ hex }) => hex !== saved.hex), saved]);
}

export function discardColors(hexes) {
  if (status !== 'whole') note(hexes, true);
  const leaving = new Set(hexes);
  const stays = ({ hex }) => !leaving.has(hex);
  for (const [name, page] of allOf(PAGE)) {
    if (!page.every(stays)) editPage(name, (colors) => colors.filter(stays));
  }
}

function replacePalette(id, data) {
  records.set(PALETTE + id, data);
  writeRecord(recordOf(PALETTE + id), data);
}

export const storePalette = ({ hexes, ...rest }) =>
  replacePalette(rest.id, { ...rest, colorIds: hexes });

export const discardPalette = (id) => replacePalette(id, null);
