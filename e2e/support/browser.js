// What the browser tests and the benchmarks share.
import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };

/** The Chromium named by CHROMIUM_PATH, or else the one on PATH. */
export const launchOptions = () => ({
  executablePath:
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || command -v chromium-browser || command -v google-chrome', {
      encoding: 'utf8',
    }).trim(),
  args: ['--disable-quic'],
});

/** Serves the web build on a free local port. */
export async function serveBuild() {
  const server = createServer(sirv('dist')).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { origin: `http://127.0.0.1:${server.address().port}`, close: () => server.close() };
}

/** Fills the origin's storage from a page that does not start the app. */
export async function fillStorage(page, origin, entries) {
  await page.goto(`${origin}/metadata.json`);
  await page.evaluate((all) => {
    localStorage.clear();
    Object.assign(localStorage, all);
  }, entries);
}
