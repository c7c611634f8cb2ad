import { test as base, expect } from '@playwright/test';
import { withPro } from '../../test/stored';
import { fillStorage, serveBuild } from './browser';

export { expect };

/** Every test also fails on a page error, or on a request that leaves the app's origin. */
export const test = base.extend({
  origin: [
    async ({}, use) => {
      const server = await serveBuild();
      await use(server.origin);
      server.close();
    },
    { scope: 'worker' },
  ],

  app: async ({ page, context, origin }, use) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    context.on('request', (request) => {
      const url = request.url();
      if (!url.startsWith('data:') && new URL(url).origin !== origin) faults.push(url);
    });
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);

    // Screens beneath the top one stay in the document, hidden from view or from screen readers.
    const get = (id) => page.locator(`[data-testid="${id}"]:visible:not([aria-hidden="true"] *)`);
    await use({
      get,
      async open(entries = withPro(), path = '/') {
        await fillStorage(page, origin, entries);
        await page.goto(origin + path);
        await get('swatch').waitFor();
      },
      async tap(...ids) {
        for (const id of ids) await get(id).first().click();
      },
      hold: (id) => get(id).first().click({ delay: 700 }),
      /** Reloads the app, once its waiting writes have had their turn. */
      async restart() {
        await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 50)));
        await page.goto(origin);
        await get('swatch').waitFor();
      },
      hex: () => get('text-hex').textContent(),
      clipboard: () => page.evaluate(() => navigator.clipboard.readText()),
    });
    expect(faults).toEqual([]);
  },
});
