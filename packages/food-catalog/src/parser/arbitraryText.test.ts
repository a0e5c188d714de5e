import { foodItemSchema } from '@workout-meal-log/domain/nutrition';
import { buildTemporaryCatalog } from '@workout-meal-log/test/support/temporaryCatalog';
import { groupBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { computeFoodNutrients } from '../catalogFood';
import { foodPhrases } from '../schema';
import { isMealSentence } from './isMealSentence';
import { MAX_MEAL_TEXT_LENGTH } from './parsedMeal';
import { parseMealText } from './parseMealText';
import { GRAMMAR } from './words/grammar';

const { database } = await buildTemporaryCatalog();

const phraseRows = database.select().from(foodPhrases).all();
const catalogPhraseArbitrary = fc.constantFrom(...phraseRows.map(({ phrase }) => phrase));
// Each kind is equally likely, so that hundreds of fillers do not displace units and connectors.
const grammarWordArbitrary = fc.oneof(
  ...Object.values(groupBy([...GRAMMAR], ([, { kind }]) => kind)).map((entries) =>
    fc.constantFrom(...entries.map(([word]) => word)),
  ),
);
const numberArbitrary = fc.oneof(
  fc.nat(300).map(String),
  fc.constantFrom('0', '0/0', '1/0', '½', '1,5', '2-3', '0.0001', '5%', '9'.repeat(320)),
);
const specialWordArbitrary = fc.constantFrom('(', ')', 'constructor', '__proto__', 'NaN', '🍕');
const wordsArbitrary = fc.array(
  fc.oneof(
    { arbitrary: catalogPhraseArbitrary, weight: 4 },
    { arbitrary: grammarWordArbitrary, weight: 8 },
    { arbitrary: numberArbitrary, weight: 2 },
    { arbitrary: specialWordArbitrary, weight: 1 },
  ),
  { maxLength: 12 },
);
const textArbitrary = fc.oneof(
  { arbitrary: wordsArbitrary.map((words) => words.join(' ')), weight: 6 },
  { arbitrary: fc.string(), weight: 1 },
  { arbitrary: fc.string({ unit: 'binary' }), weight: 1 },
);

/** `foodItemSchema` refuses `NaN`, infinite and negative values. */
function expectValidItems(text: string): void {
  for (const { food, portion, weightG } of parseMealText(database, text).items) {
    const nutrients = computeFoodNutrients(food, weightG);
    const item = { ...nutrients, name: food.name, portionLabel: portion.label, weightG };
    expect(foodItemSchema.safeParse(item).error).toBeUndefined();
  }
}

test('returns only valid items for any text', () => {
  fc.assert(fc.property(textArbitrary, expectValidItems), { seed: 1, numRuns: 3000 });
});

test('returns only valid items for any text repeated to the maximum length', () => {
  const longTextArbitrary = textArbitrary.map((text) =>
    ''.padEnd(MAX_MEAL_TEXT_LENGTH, `${text} `),
  );

  fc.assert(fc.property(longTextArbitrary, expectValidItems), { seed: 1, numRuns: 20 });
});

test('isMealSentence does not throw for any text', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(() => isMealSentence(database, text)).not.toThrow();
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('never drops an unknown word, at any position', () => {
  fc.assert(
    fc.property(wordsArbitrary, wordsArbitrary, (wordsBefore, wordsAfter) => {
      const text = [...wordsBefore, 'zorblax', ...wordsAfter].join(' ');

      expect(parseMealText(database, text).unmatchedWords).toContain('zorblax');
    }),
    { seed: 1, numRuns: 500 },
  );
});
