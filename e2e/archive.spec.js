import { readFileSync } from 'node:fs';
import { distinctHexes } from '../test/random';
import { readSheet, sheetOf } from '../test/sheetPixels';
import { withPalette, withPro, withSaved } from '../test/stored';
import { expect, test } from './support/test';

async function share(app, page) {
  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('share')]);
  return {
    name: download.suggestedFilename(),
    bytes: readFileSync(await download.path()),
    download,
  };
}

test('check 8: a star adds one tile, and a second removes it', async ({ app, page }) => {
  await app.open();
  const hex = await app.hex();
  await app.tap('star', 'tab-archive');
  await expect(app.get('archive-tile')).toHaveText([new RegExp(hex)]);
  await app.tap('tab-generate', 'star', 'tab-archive');
  await expect(page.getByText('Tap the star on any color to keep it.')).toBeVisible();
  await expect(app.get('archive-tile')).toHaveCount(0);
});

test('checks 9 and 10: a palette of three exports as CSS in order, and as a labelled sheet', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tap('mode-chip', 'mode-spread');
  const saved = [];
  while (saved.length < 3) {
    await app.tap('swatch', 'star');
    saved.push(await app.hex());
  }
  await app.tap('tab-archive');
  await app.hold('archive-tile');
  for (const place of [1, 2]) await app.get('archive-tile').nth(place).click();
  await app.tap('create-palette');
  await page.keyboard.type('Cables <b>');
  await page.keyboard.press('Enter');
  await app.restart();
  await app.tap(
    'tab-archive',
    'segment-palettes',
    'palette-card',
    'move-down',
    'export-palette',
    'format-css',
  );
  const order = [saved[1], saved[2], saved[0]];

  const css = await app.get('text-preview').textContent();
  expect(css.match(/--color-.*/g)).toEqual(order.map((hex, n) => `--color-${n + 1}: ${hex};`));
  const parsed = await page.evaluate((text) => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(text);
    return [...sheet.cssRules[0].style].map((name) =>
      sheet.cssRules[0].style.getPropertyValue(name),
    );
  }, css);
  expect(parsed).toEqual(order);
  await app.tap('copy-export');
  await expect.poll(app.clipboard).toBe(css);
  expect(String((await share(app, page)).bytes)).toBe(`${css}\n`);

  await app.tap('format-png');
  const { name, bytes, download } = await share(app, page);
  await download.saveAs('test-results/screens/sheet-3.png');
  expect([name, readSheet(bytes)]).toEqual(['Cables-b.png', sheetOf(order)]);
});

test('100 colors make five sheets, and Print prints only those, one a page', async ({
  app,
  context,
  page,
}) => {
  const hexes = distinctHexes(100, 8);
  await context.addInitScript(() => {
    window.print = () => (top.printed = document.documentElement.outerHTML);
  });
  await app.open({ ...withPro(), ...withSaved(hexes), ...withPalette('All', hexes) });
  await app.tap('tab-archive', 'segment-palettes', 'palette-card', 'export-palette', 'format-png');
  for (let sheet = 1; sheet <= 5; sheet++) {
    const { name, bytes, download } = await share(app, page);
    await download.saveAs(`test-results/screens/sheet-100-${sheet}.png`);
    expect([name, readSheet(bytes)]).toEqual([
      `All-${sheet}.png`,
      sheetOf(hexes.slice(sheet * 24 - 24, sheet * 24)),
    ]);
    if (sheet < 5) await app.tap('next-sheet');
  }
  await app.tap('print');
  const html = await (await page.waitForFunction(() => window.printed)).jsonValue();
  const paper = await context.newPage();
  await paper.setContent(`<!DOCTYPE html>${html}`);
  await expect(paper.locator('body *')).toHaveCount(5);
  for (const format of ['A4', 'Letter']) {
    expect(String(await paper.pdf({ format })).match(/\/Type \/Page\b/g)).toHaveLength(5);
  }
});

test('Skia is not fetched until a sheet is asked for', async ({ app, page }) => {
  const fetched = [];
  page.on('request', (request) => fetched.push(request.url()));
  await app.open({ ...withPro(), ...withSaved(['#3A7BD5']) });
  await app.tap('tab-archive', 'select', 'archive-tile', 'export-selection', 'format-json');
  const skiaFiles = () => fetched.filter((url) => /skia|canvaskit/.test(url));
  expect(skiaFiles()).toEqual([]);
  await app.tap('format-png');
  await app.get('sheet-preview').waitFor();
  expect(skiaFiles()).toHaveLength(2);
});

test('10,000 saved colors open newest first with few tiles mounted, and survive a star', async ({
  app,
  page,
}) => {
  const hexes = distinctHexes(10000, 6);
  await app.open({ ...withPro(), ...withSaved(hexes) }, '/?color=000001');
  await expect(app.get('text-hex')).toHaveText('#000001');
  await app.tap('star');
  await app.restart();
  await app.tap('tab-archive');
  await expect(app.get('archive-tile').nth(0)).toContainText('#000001');
  await expect(app.get('archive-tile').nth(1)).toContainText(hexes.at(-1));
  expect(await app.get('archive-tile').count()).toBeLessThan(80);
  const storedCount = await page.evaluate(
    () =>
      Object.keys(localStorage)
        .filter((key) => key.includes(':colors:'))
        .flatMap((key) => JSON.parse(localStorage[key]).data).length,
  );
  expect(storedCount).toBe(10001);
});

test('a large selection is refused as a palette, stays selected and exports whole', async ({
  app,
  page,
}) => {
  const hexes = distinctHexes(125, 12);
  await app.open({ ...withPro(), ...withSaved(hexes) });
  await app.tap('tab-archive', 'select');
  for (const hex of hexes.reverse()) await page.getByLabel(hex).click();
  await app.tap('create-palette');
  await expect(app.get('toast')).toContainText('up to 100 colors');
  await expect(page.getByText('125 selected')).toBeVisible();
  await app.tap('export-selection', 'copy-export');
  await expect(page.getByText('Showing the first 120 lines')).toBeVisible();
  await expect.poll(app.clipboard).toBe(hexes.join('\n'));
});
