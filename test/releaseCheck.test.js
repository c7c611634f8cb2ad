import { spawnSync } from 'node:child_process';
import { missingForRelease } from '../scripts/release/missing';
import { LEGAL_PAGES, SUPPORT_PAGE } from '../src/config/links';

const configOf = (ios, android = ios) => ({
  ios: { bundleIdentifier: ios },
  android: { package: android },
});
const OWN = configOf('org.example.colors');
const policyAt = (url) => [{ label: 'Privacy policy', url }];

test('with an id and every page supplied, nothing is missing', () => {
  expect(missingForRelease(OWN, policyAt('https://example.org/privacy'))).toEqual([]);
});

test.each([null, '', 'example.org/privacy', 'http://example.org'])('%j is no address', (url) => {
  expect(missingForRelease(OWN, policyAt(url))).toEqual([
    expect.stringMatching(/^Privacy policy: .*links\.js/),
  ]);
});

test('the sample id is refused on either platform', () => {
  const sample = 'app.randomcolor.generator';
  for (const config of [configOf(sample, 'org.example'), configOf('org.example', sample)]) {
    expect(missingForRelease(config, [])).toEqual([expect.stringContaining('APP_ID')]);
  }
});

test('the command lists what this project lacks, and fails if that is anything', () => {
  const { stdout, status } = spawnSync(
    process.execPath,
    ['-r', '@babel/register', 'scripts/release-check.js'],
    { encoding: 'utf8', env: { ...process.env, NODE_ENV: 'development' } },
  );
  const missing = missingForRelease(require('../app.config')(), [...LEGAL_PAGES, SUPPORT_PAGE]);
  expect(stdout.match(/(?<=^- ).*/gm) ?? []).toEqual(missing);
  expect(status).toBe(missing.length ? 1 : 0);
});
