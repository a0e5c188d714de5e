import fc from 'fast-check';
import { expect, test } from 'vitest';

import { escapeText, unescapeText } from './textEscape';

const textArbitrary = fc.string({ unit: fc.constantFrom(...`'"=+-@; \t\r\n1/a`.split('')) });

test.for([
  ['=1+1', "'=1+1"],
  ['-5 kg', "'-5 kg"],
  ['+1', "'+1"],
  ['@SUM(A1)', "'@SUM(A1)"],
  [' =1+1', "' =1+1"],
  ['\t=1+1', "\t'=1+1"],
  ['＝1+1', "'＝1+1"],
  ['Oats;=1+1', "Oats;'=1+1"],
  ["'x", "''x"],
  ['04006381333931', "'04006381333931"],
  ['1/2', "'1/2"],
] as const)('escapes %j as %j', ([text, expected]) => {
  expect(escapeText(text)).toBe(expected);
});

test.for(['Push-up', '2 eggs', "Farmer's walk", 'a = b'])('leaves %j unchanged', (text) => {
  expect(escapeText(text)).toBe(text);
});

test('restores any text', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(unescapeText(escapeText(text))).toBe(text);
    }),
    { seed: 1, numRuns: 5000 },
  );
});

test('leaves no formula, whichever delimiter splits the text', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(escapeText(text)).not.toMatch(/(^|[;\t\r\n])[ "]*[=+\-@]/);
    }),
    { seed: 1, numRuns: 5000 },
  );
});

test('keeps text whose escape a spreadsheet has already removed', () => {
  expect(unescapeText("'x")).toBe("'x");
});
