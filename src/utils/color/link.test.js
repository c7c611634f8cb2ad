import { readColorLink } from './link';

test.each([
  ['randomcolor://?color=3A7BD5', '#3A7BD5'],
  ['randomcolor://?color=3a7bd5', '#3A7BD5'],
  ['http://localhost/?color=#3a7bd5', '#3A7BD5'],
  ['http://localhost/?color=%233A7BD5&from=mail', '#3A7BD5'],
  ['http://localhost/?from=mail&Color=%20f0a+', '#FF00AA'],
])('%s names %s', (url, hex) => expect(readColorLink(url)).toEqual({ hex }));

test.each(['', 'red', '12345', '3A7BD5FF', '##fff', '%E0%A4%A', '3A 7B D5', '<b>'])(
  'the value "%s" gets a message',
  (value) => {
    expect(readColorLink(`randomcolor://?color=${value}`)).toEqual({
      problem: expect.stringContaining('3 or 6 hex digits'),
    });
  },
);

test.each([null, 'randomcolor://', 'http://localhost/?bgcolor=fff'])('%s is no color link', (url) =>
  expect(readColorLink(url)).toBeNull(),
);
