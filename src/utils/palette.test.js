import * as fc from 'fast-check';
import { moved, nameProblem, sizeProblem, uniqueName } from './palette';

const FAMILY = '👨‍👩‍👧‍👦';

test.each([
  'a',
  'x'.repeat(40),
  FAMILY.repeat(40),
  'e\u0301'.repeat(40),
  'ألوان',
  ` ${'色'.repeat(40)} `,
])('%s is a name', (name) => expect(nameProblem(name)).toBeNull());

test.each([
  ['', 'Give'],
  [' \t\n', 'Give'],
  ['\u200B', 'Give'],
  ['x'.repeat(41), 'Shorten'],
  [FAMILY.repeat(41), 'Shorten'],
  [`a${'\u0316'.repeat(2000)}`, 'Shorten'],
])('bad name %#', (name, advice) => expect(nameProblem(name)).toContain(advice));

test.each([
  ['  Brand \n colors ', [], 'Brand colors'],
  ['Brand', ['Brand'], 'Brand (2)'],
  ['brand', ['Brand', 'BRAND (2)'], 'brand (3)'],
  ['Cafe\u0301', ['Café'], 'Café (2)'],
  [FAMILY.repeat(40), [FAMILY.repeat(40)], `${FAMILY.repeat(36)} (2)`],
])('%s beside %j is %s', (typed, others, name) => expect(uniqueName(typed, others)).toBe(name));

test('any name, given a dozen times, stays valid and unique', () => {
  const names = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(names, (typed) => {
      fc.pre(nameProblem(typed) === null);
      const given = [];
      while (given.length < 12) given.push(uniqueName(typed, given));
      expect(new Set(given).size).toBe(12);
      expect(given.filter(nameProblem)).toEqual([]);
    }),
  );
});

test('a palette takes 100 colors and no more', () => {
  expect([sizeProblem(100), sizeProblem(101)]).toEqual([
    null,
    expect.stringContaining('up to 100'),
  ]);
});

test.each([
  ['b', -1, 'bac'],
  ['b', 1, 'acb'],
  ['a', -1, 'abc'],
  ['c', 1, 'abc'],
  ['z', 1, 'abc'],
])('moving %s by %d gives %s', (item, step, order) =>
  expect(moved([...'abc'], item, step).join('')).toBe(order),
);
