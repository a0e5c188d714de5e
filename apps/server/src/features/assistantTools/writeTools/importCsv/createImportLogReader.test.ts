import { test } from '@workout-meal-log/test/support/assistant/toolTest';
import { expect } from 'vitest';

test('replaces an imported day total with the foods of its date', async ({ callTool, log }) => {
  await callTool('import_csv', { csv: 'Date,Expenditure,Calories (kcal)\n2026-05-01,2400,640' });

  await callTool('import_csv', { csv: 'Date,Food,Calories\n2026-05-01,Paella,640' });

  expect(await log.readRows('foodEntry')).toMatchObject([{ description: 'Paella' }]);
});
