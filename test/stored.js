// Builds what a user would have in storage, as key → text, straight from docs/storage.md.

const DAY = 24 * 60 * 60 * 1000;

export const daysAgo = (days) => new Date(Date.now() - days * DAY).toISOString();

export const stored = (name, data) => ({
  [`randomcolor:${name}`]: JSON.stringify({ version: 1, data }),
});

/** Pro, both in the app's own record and in the test store. */
export function withPro({
  tier = 'lifetime',
  expiresAt = null,
  checked = daysAgo(0),
  outcome = 'success',
} = {}) {
  const owned = { isPro: true, productId: `pro_${tier}`, tier, expiresAt };
  return {
    ...stored('entitlement', {
      ...owned,
      lastCheckedAt: checked,
      lastSeenAt: checked,
      clockDebtMs: 0,
    }),
    ...withTestStore(outcome, [owned]),
  };
}

export const withTestStore = (outcome, owned = []) => stored('test-store', { outcome, owned });

const specimen = (hex, index) => ({
  id: String(index).padStart(21, 'x'),
  hex,
  mode: 'any',
  createdAt: new Date(Date.UTC(2026, 0, 1) + index * 1000).toISOString(),
});

/** History, with the last hex on screen. */
export const withHistory = (...hexes) =>
  stored('generator', {
    history: hexes.map(specimen),
    currentIndex: hexes.length - 1,
    spreadHue: 10,
  });

/** Saved colors, oldest first. */
export function withSaved(hexes) {
  const saved = hexes.map(specimen).map((each) => ({ ...each, savedAt: each.createdAt }));
  const pages = {};
  for (let start = 0; start < saved.length; start += 100) {
    Object.assign(pages, stored(`colors:page${start}`, saved.slice(start, start + 100)));
  }
  return pages;
}

/** A higher `age` lists the palette later. */
export function withPalette(name, colorIds, age = 0) {
  const id = `p${age}`;
  const createdAt = new Date(Date.UTC(2026, 1, 1) - age * DAY).toISOString();
  return stored(`palette:${id}`, { id, name, colorIds, createdAt, updatedAt: createdAt });
}
