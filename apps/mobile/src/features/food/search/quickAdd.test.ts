import { expect, test } from 'vitest';

import { parseQuickAdd } from './quickAdd';

test.each(['450', ' 450 kcal ', '450cal'])('reads "%s" as calories only', (text) => {
  expect(parseQuickAdd(text)).toMatchObject({ description: 'Quick add', kcal: 450, proteinG: 0 });
});

test.each(['650 kcal 45p 60c 20,5f', '650 kcal, 20.5 g fat, 45g Protein, 60 g carbs'])(
  'reads the macros in "%s"',
  (text) => {
    expect(parseQuickAdd(text)).toMatchObject({ kcal: 650, proteinG: 45, carbsG: 60, fatG: 20.5 });
  },
);

test('takes the words before the calories as the name', () => {
  expect(parseQuickAdd('pad see ew, 900 kcal')).toMatchObject({
    description: 'Pad see ew',
    kcal: 900,
  });
});

test.each(['', '0', '150 g', 'eggs 2', '30 g protein', '1 200 kcal', '100 calorie pack'])(
  'reads no calories in "%s"',
  (text) => {
    expect(parseQuickAdd(text)).toBeNull();
  },
);
