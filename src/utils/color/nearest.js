// The search that both the app and the script that builds the shortlists run.

/** The RGB cube is cut into 16×16×16 cells, each with a shortlist of names. */
export const CELL_COUNT = 4096;

export const cellOf = ({ r, g, b }) => ((r >> 4) << 8) | (g & 0xf0) | (b >> 4);

/** The index, among ascending `candidates`, of the Lab at the least ΔE76. The first wins a tie. */
export function nearestAmong(candidates, labs, { l, a, b }) {
  let nearest = 0;
  let least = Infinity;
  for (let i = 0, count = candidates.length; i < count; i++) {
    const index = candidates[i];
    const lab = labs[index];
    const dl = lab[0] - l;
    const da = lab[1] - a;
    const db = lab[2] - b;
    const squared = dl * dl + da * da + db * db;
    if (squared < least) {
      least = squared;
      nearest = index;
    }
  }
  return nearest;
}
