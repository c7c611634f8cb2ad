// Spreads saved colors over small pages, so that one star rewrites one page.
import { nanoid } from 'nanoid/non-secure';
import { ARCHIVE_PAGE_SIZE } from '../constants/limits';
import { RECORD_NAMES } from '../constants/recordNames';
import { pageRecord, paletteRecord } from './archiveRecords';
import { changeRecord, listRecordNames, readRecord, writeRecord } from './storage';

const RECORDS_PER_PAUSE = 4;

/** The pages read or begun since launch: id → the hexes on it. */
const pages = new Map();
const knownPalettes = new Set();

const pause = () => new Promise((resolve) => setTimeout(resolve, 0));

/**
 * Reads the pages and palettes that have not been read yet, pausing so that taps stay quick.
 * One that fails is left for the next call, and `isWhole` is then false.
 */
export async function readArchive() {
  const names = await listRecordNames().catch(() => null);
  let isWhole = names !== null;

  async function readKind(prefix, known, recordOf) {
    const ids = (names ?? [])
      .filter((name) => name.startsWith(prefix))
      .map((name) => name.slice(prefix.length))
      .filter((id) => !known.has(id));
    const found = [];
    for (const [index, id] of ids.entries()) {
      if (index % RECORDS_PER_PAUSE === 0) await pause();
      try {
        const data = await readRecord(recordOf(id));
        if (data) found.push({ id, data });
      } catch {
        isWhole = false;
      }
    }
    return found;
  }

  const newPages = await readKind(RECORD_NAMES.colors, pages, pageRecord);
  const newPalettes = await readKind(RECORD_NAMES.palette, knownPalettes, paletteRecord);
  for (const { id, data } of newPages) pages.set(id, new Set(data.map(({ hex }) => hex)));
  for (const { id } of newPalettes) knownPalettes.add(id);
  return {
    colors: newPages.flatMap(({ data }) => data),
    palettes: newPalettes.map(({ data: { colorIds, ...rest } }) => ({ ...rest, hexes: colorIds })),
    isWhole,
  };
}

function pageFor(hex) {
  let withRoom;
  for (const [id, hexes] of pages) {
    if (hexes.has(hex)) return id;
    if (hexes.size < ARCHIVE_PAGE_SIZE) withRoom ??= id;
  }
  // A random id cannot collide with a page that has not been read.
  const id = withRoom ?? nanoid(12);
  if (!withRoom) pages.set(id, new Set());
  return id;
}

export function storeColor(saved) {
  const id = pageFor(saved.hex);
  pages.get(id).add(saved.hex);
  changeRecord(pageRecord(id), (stored) => [
    ...(stored ?? []).filter(({ hex }) => hex !== saved.hex),
    saved,
  ]);
}

export function discardColors(hexes) {
  for (const [id, onPage] of pages) {
    const leaving = new Set(hexes.filter((hex) => onPage.delete(hex)));
    if (!leaving.size) continue;
    changeRecord(pageRecord(id), (stored) => {
      const kept = (stored ?? []).filter(({ hex }) => !leaving.has(hex));
      return kept.length ? kept : null;
    });
  }
}

export function storePalette({ hexes, ...palette }) {
  knownPalettes.add(palette.id);
  writeRecord(paletteRecord(palette.id), { ...palette, colorIds: hexes });
}

export const discardPalette = (id) => writeRecord(paletteRecord(id), null);
