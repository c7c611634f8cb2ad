import { CODES, STANDARD_FORMS, allCodesText } from './forms';
import { colorOfHex } from './specimen';

const color = colorOfHex('#3A7BD5');

test.each([
  ['hex', ['#3A7BD5', '3A7BD5', '#3a7bd5', '0xFF3A7BD5']],
  [
    'rgb',
    [
      '58, 123, 213',
      'rgb(58, 123, 213)',
      '58 123 213',
      '0.227, 0.482, 0.835',
      'Color(red: 0.227, green: 0.482, blue: 0.835)',
    ],
  ],
  [
    'hsl',
    ['214.8°, 64.9%, 53.1%', 'hsl(214.8, 64.9%, 53.1%)', '214.8 64.9% 53.1%', '215°, 65%, 53%'],
  ],
])('the forms of %s', (code, texts) => {
  expect(Object.values(CODES[code].forms).map(({ write }) => write(color))).toEqual(texts);
});

test('all codes are the name and each row’s own form, one a line', () => {
  expect(allCodesText(color, { ...STANDARD_FORMS, rgb: 'css' })).toBe(
    `${color.name}\n#3A7BD5\nrgb(58, 123, 213)\n214.8°, 64.9%, 53.1%`,
  );
});
