const SAMPLE_APP_ID = 'app.randomcolor.generator';

const isWebAddress = (url) => URL.canParse(url) && new URL(url).protocol === 'https:';

/** One line for each thing to supply, given the Expo config and the owner's `{ label, url }` pages. */
export function missingForRelease({ ios, android }, pages) {
  const hasSampleId = [ios.bundleIdentifier, android.package].includes(SAMPLE_APP_ID);
  return [
    ...(hasSampleId
      ? [`App id: your own in place of ${SAMPLE_APP_ID}, as APP_ID in app.config.js`]
      : []),
    ...pages
      .filter(({ url }) => !isWebAddress(url))
      .map(({ label }) => `${label}: its https address, in src/config/links.js`),
  ];
}
