import { create } from 'zustand';
import { rebuiltColor } from '../services/archiveRecords';
import {
  discardColors,
  discardPalette,
  readArchive,
  storeColor,
  storePalette,
} from '../services/archiveStorage';
import { showProblem } from '../services/notices';

export const useArchive = create(() => ({
  /** `loading`, `whole`, or `partial` when some of what is stored could not be read. */
  status: 'loading',
  /**
   * `byHex` holds the saved colors, oldest first. It is changed in place, so that a star costs the
   * same in any archive, and the object around it is replaced to announce the change.
   */
  colors: { byHex: new Map() },
  /** Newest first. */
  palettes: [],
}));

export const newestFirst = ({ byHex }) => [...byHex.keys()].reverse();

const ascending = (field) => (a, b) => (a[field] < b[field] ? -1 : a[field] > b[field] ? 1 : 0);

let latestSave = 0;

function absorb({ colors: read, palettes: readPalettes, isWhole }) {
  const state = useArchive.getState();
  // A color saved before its page was read comes twice, and the later save stands.
  const sorted = [...read, ...state.colors.byHex.values()].sort(ascending('savedAt'));
  const listed = new Set(sorted.map(({ hex }) => hex));
  // A palette never points at nothing: a color that only a palette still has is saved again.
  const rebuilt = [...new Set(readPalettes.flatMap(({ hexes }) => hexes))]
    .filter((hex) => !listed.has(hex))
    .map(rebuiltColor);
  rebuilt.forEach(storeColor);

  const byHex = new Map();
  for (const saved of [...rebuilt, ...sorted]) {
    byHex.delete(saved.hex);
    byHex.set(saved.hex, saved);
  }
  if (sorted.length) latestSave = Date.parse(sorted[sorted.length - 1].savedAt);
  useArchive.setState({
    status: isWhole ? 'whole' : 'partial',
    colors: { byHex },
    palettes: [...readPalettes, ...state.palettes].sort(ascending('createdAt')).reverse(),
  });
  if (!isWhole) showProblem("Couldn't read the whole archive", 'Nothing was erased.');
}

let lastLoad = Promise.resolve();

/** Reads whatever has not been read yet. Colors can be saved meanwhile. */
export function loadArchive() {
  lastLoad = lastLoad.then(readArchive).then(absorb);
  return lastLoad;
}

/** Saves a specimen. If its hex is already saved, only `savedAt` changes. */
export function saveColor(specimen) {
  const { byHex } = useArchive.getState().colors;
  // Always later than the last save, so the order survives a clock that is set back.
  latestSave = Math.max(Date.now(), latestSave + 1);
  const saved = {
    ...(byHex.get(specimen.hex) ?? specimen),
    savedAt: new Date(latestSave).toISOString(),
  };
  byHex.delete(saved.hex);
  byHex.set(saved.hex, saved);
  storeColor(saved);
  useArchive.setState({ colors: { byHex } });
}

export function palettesHolding(hexes) {
  const wanted = new Set(hexes);
  return useArchive
    .getState()
    .palettes.filter((palette) => palette.hexes.some((hex) => wanted.has(hex)));
}

export function addPalette(palette) {
  storePalette(palette);
  useArchive.setState(({ palettes }) => ({ palettes: [palette, ...palettes] }));
}

export function deletePalette(id) {
  discardPalette(id);
  useArchive.setState(({ palettes }) => ({ palettes: palettes.filter((each) => each.id !== id) }));
}

/** Applies `edit(palette)`, which returns the fields to change. */
export function editPalette(id, edit) {
  const palettes = useArchive.getState().palettes.map((palette) => {
    if (palette.id !== id) return palette;
    const edited = { ...palette, ...edit(palette), updatedAt: new Date().toISOString() };
    storePalette(edited);
    return edited;
  });
  useArchive.setState({ palettes });
}

/** Takes colors out of the archive and out of every palette. */
export function deleteColors(hexes) {
  const { byHex } = useArchive.getState().colors;
  hexes.forEach((hex) => byHex.delete(hex));
  for (const { id } of palettesHolding(hexes)) {
    editPalette(id, (palette) => ({ hexes: palette.hexes.filter((hex) => byHex.has(hex)) }));
  }
  discardColors(hexes);
  useArchive.setState({ colors: { byHex } });
}
