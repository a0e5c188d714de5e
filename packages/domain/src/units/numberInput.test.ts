import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import {
  createNumberInputSchema,
  createOptionalNumberInputSchema,
  formatNumberInput,
} from './numberInput';
import { UNITS } from './units';

const KILOGRAM_RULE = { unit: UNITS.kilogram, range: { min: 20, max: 500 } };
const POUND_RULE = { ...KILOGRAM_RULE, unit: UNITS.pound };

test.each(['72,5', '72.5', ' 72.50 '])('reads "%s" as 72.5', (text) => {
  expect(createNumberInputSchema(KILOGRAM_RULE).parse(text)).toBe(72.5);
});

test.each(['7,2,5', '72x', '-5', '', '1e2', '501'])('refuses "%s" and names the range', (text) => {
  const result = createNumberInputSchema(KILOGRAM_RULE).safeParse(text);

  expect(result.error?.issues[0]?.message).toBe('Enter a number from 20 to 500');
});

test('does not read a thousands separator as a decimal separator', () => {
  const schema = createNumberInputSchema({ unit: UNITS.kilocalorie, range: { min: 0, max: 9000 } });

  expect(schema.safeParse('1,240').error?.issues[0]?.message).toBe('Use digits only');
});

test('reads an empty optional field as null', () => {
  expect(createOptionalNumberInputSchema(KILOGRAM_RULE).parse(' ')).toBeNull();
});

test('stores pounds as unrounded kilograms', () => {
  expect(createNumberInputSchema(POUND_RULE).parse('200')).toBeCloseTo(90.718474, 9);
});

test('displays each weight from 50.0 to 500.0 lb as it was typed', () => {
  const schema = createNumberInputSchema(POUND_RULE);
  const typedTexts = range(500, 5001).map((tenths) => String(tenths / 10));

  const displayedTexts = typedTexts.map((text) =>
    formatNumberInput(schema.parse(text), UNITS.pound),
  );

  expect(displayedTexts).toEqual(typedTexts);
});

test('keeps the stored value when the rounded text is unchanged', () => {
  const schema = createNumberInputSchema({ ...KILOGRAM_RULE, initialValue: 81.6466266 });

  expect(schema.parse('81.65')).toBe(81.6466266);
});
