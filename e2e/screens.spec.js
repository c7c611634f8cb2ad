// Visits every screen and state at both phone sizes and with text at 200%.
// Screenshots go to test-results/screens/.
import { AxeBuilder } from '@axe-core/playwright';
import { distinctHexes } from '../test/random';
import { withHistory, withPalette, withPro, withSaved, withTestStore } from '../test/stored';
import { PHONE, SMALL_PHONE } from './support/browser';
import { expect, test } from './support/test';

const HEXES = distinctHexes(30, 5);
const FULL = {
  ...withPro({ tier: 'yearly', expiresAt: '2099-01-06T12:00:00.000Z' }),
  ...withHistory('#FFFFFF', '#3A7BD5'),
  ...withSaved(HEXES),
  ...withPalette('Calendar', HEXES),
  ...withPalette('Ümlaut 色 🎨 and a very long palette name', HEXES.slice(3, 6), 1),
  ...withPalette('Old brand', [], 2),
};
const PALETTES = ['tab-archive', 'segment-palettes'];

/** name → [what is stored, what to tap, what must then be there] */
const SCENES = {
  locked: [{}, [], 'unlock'],
  'locked-archive': [{}, ['tab-archive'], 'unlock-archive'],
  paywall: [{}, ['unlock'], 'product-weekly'],
  'paywall-failed': [
    withTestStore('failure'),
    ['unlock', 'product-weekly', 'purchase'],
    'purchase',
  ],
  'paywall-unavailable': [withTestStore('unreachable'), ['unlock'], 'reload-products'],
  'generate-first': [{ ...withPro(), ...withHistory('#11271B') }, [], 'color-name'],
  generate: [FULL, ['star'], 'color-name'],
  copied: [FULL, ['back', 'code-hex'], 'toast'],
  forms: [FULL, ['forms-rgb'], 'copy-all'],
  'long-forms': [
    FULL,
    ['forms-rgb', 'use-rgb-swiftui', 'done', 'forms-hsl', 'use-hsl-css', 'done'],
    'color-name',
  ],
  modes: [FULL, ['mode-chip'], 'mode-any'],
  'mode-info': [FULL, ['mode-chip', 'info-spread'], 'mode-sample'],
  'archive-empty': [withPro(), ['tab-archive'], 'segment-colors'],
  archive: [FULL, ['tab-archive'], 'archive-tile'],
  selecting: [FULL, ['tab-archive', 'select', 'archive-tile'], 'create-palette'],
  deleting: [FULL, ['tab-archive', 'select', 'archive-tile', 'delete-selection'], 'confirm'],
  naming: [
    FULL,
    ['tab-archive', 'select', 'archive-tile', 'create-palette', 'confirm'],
    'palette-name',
  ],
  detail: [FULL, ['tab-archive', 'archive-tile'], 'remove'],
  'add-to-palette': [FULL, ['tab-archive', 'archive-tile', 'add-to-palette'], 'new-palette'],
  palettes: [FULL, PALETTES, 'palette-card'],
  palette: [FULL, [...PALETTES, 'palette-card'], 'palette-color'],
  'export-text': [
    FULL,
    [...PALETTES, 'palette-card', 'export-palette', 'format-swiftui'],
    'text-preview',
  ],
  'export-sheet': [
    FULL,
    [...PALETTES, 'palette-card', 'export-palette', 'format-png'],
    'sheet-preview',
  ],
  settings: [FULL, ['tab-settings'], 'pro-status'],
};

/** react-native-web always reports a font scale of 1; a phone reports the user's. */
async function reportDoubleFontScale(route) {
  const script = await (await route.fetch()).text();
  expect(script).toContain('fontScale:1');
  await route.fulfill({
    contentType: 'text/javascript',
    body: script.replaceAll('fontScale:1', 'fontScale:2'),
  });
}

/** Scales text as a phone's setting would. Icons and tab labels stay, and headings have a cap. */
function doubleText() {
  const texts = [...document.querySelectorAll('[dir="auto"], input')].filter(
    (element) =>
      !element.closest('[role="tablist"]') &&
      !/Ionicons/.test(getComputedStyle(element).fontFamily),
  );
  const sizes = texts.map((element) => parseFloat(getComputedStyle(element).fontSize));
  texts.forEach((element, index) => {
    const scale = sizes[index] > 28 ? 1.3 : sizes[index] === 28 ? 1.5 : 2;
    element.style.fontSize = `${sizes[index] * scale}px`;
  });
}

/** Text that runs out of its box or off the screen, and controls too small for a thumb. */
function layoutFaults() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );
  const clipped = shown('[dir="auto"]:not([data-testid="text-preview"])').filter((element) => {
    const box = element.getBoundingClientRect();
    const outer = element.parentElement.getBoundingClientRect();
    return (
      element.scrollWidth > element.clientWidth + 1 ||
      box.left < 0 ||
      box.right > Math.min(innerWidth, outer.right) + 1 ||
      box.bottom > outer.bottom + 1
    );
  });
  const small = shown('button, [role="radio"], [role="checkbox"], [role="tab"]').filter(
    (element) => {
      const { width, height } = element.getBoundingClientRect();
      return Math.min(width, height) < 44;
    },
  );
  return [...clipped, ...small].map((element) => element.ariaLabel ?? element.textContent);
}

for (const [scene, [entries, taps, landmark]] of Object.entries(SCENES)) {
  test(`${scene} fits and is accessible`, async ({ app, page }) => {
    const shoot = async (size) => {
      await page.screenshot({ path: `test-results/screens/${scene}-${size}.png` });
      expect(await page.evaluate(layoutFaults), `at ${size}`).toEqual([]);
    };
    const visit = async () => {
      await app.open(entries);
      await app.tap(...taps);
      await app.get(landmark).first().waitFor();
    };
    for (const size of [PHONE, SMALL_PHONE]) {
      await page.setViewportSize(size);
      await visit();
      await shoot(size.width);
    }
    const { violations } = await new AxeBuilder({ page }).analyze();
    const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
    expect(serious.map(({ id, nodes }) => [id, nodes.map(({ html }) => html)])).toEqual([]);
    await page.route('**/index-*.js', reportDoubleFontScale);
    await visit();
    await page.evaluate(doubleText);
    await shoot('large-text');
  });
}
