import { readFileSync, readdirSync } from 'node:fs';
import ionicons from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { GLYPHS } from './glyphs';

test('the table has exactly the Ionicons that the app names, as the font has them', () => {
  const source = readdirSync('src', { recursive: true })
    .filter((path) => /(?<!\.test|glyphs)\.js$/.test(path))
    .map((path) => readFileSync(`src/${path}`, 'utf8'))
    .join('\n');
  const named = source
    .match(/(?:<\w*Icon\s+name|\bicons?)(?:="[^"]+"|=\{[^}]+\}|: '[^']+'|: \[[^\]]+\])/g)
    .flatMap((use) => use.match(/(?<=['"])[a-z-]+(?=['"])/g) ?? []);
  expect(GLYPHS).toEqual(
    Object.fromEntries(named.map((name) => [name, String.fromCodePoint(ionicons[name])])),
  );
});
