// What the config plugins put in the native projects. It needs no Apple or Google SDK.
import { execFileSync } from 'node:child_process';

const output = execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
  { encoding: 'utf8' },
);
const { android, ios } = JSON.parse(output.slice(output.indexOf('{"')))._internal.modResults;
const { manifest } = android.manifest;

test('Android keeps app data out of cloud backup', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('Android asks only for billing, the network and vibration', () => {
  const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(({ $ }) => $['android:name']).sort()).toEqual([
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
    'com.android.vending.BILLING',
  ]);
});

test('Android’s database may grow past 6 MB', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '4096',
  });
});

test('both platforms open color links', () => {
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('randomcolor');
  expect(JSON.stringify(manifest.application[0].activity)).toContain(
    '"android:scheme":"randomcolor"',
  );
});
