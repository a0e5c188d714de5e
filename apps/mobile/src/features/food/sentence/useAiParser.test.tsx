import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { buildFoodEntry } from '@workout-meal-log/test/builders/food';
import { createStubFetch } from '@workout-meal-log/test/support/screens/createStubFetch';
import { setDeviceState } from '@workout-meal-log/test/support/screens/device';
import { typeFoodText } from '@workout-meal-log/test/support/screens/food';
import { fillField, pressButton } from '@workout-meal-log/test/support/screens/interactions';
import { renderApp } from '@workout-meal-log/test/support/screens/renderApp';
import { readAllRows } from '@workout-meal-log/test/support/testLog';

const SENTENCE = 'two eggs and zwetschgendatschi';
const eggs = buildFoodEntry({ description: 'Egg', kcal: 140 });
const cake = buildFoodEntry({ description: 'Plum cake', kcal: 260 });

async function renderWithParser(response: { status?: number; body: unknown }) {
  const fetch = jest.fn(createStubFetch({ 'POST /api/coach/meal-text': response }));
  const app = await renderApp({ fetch });
  function countRequests() {
    return fetch.mock.calls.filter(([url]) => url === '/api/coach/meal-text').length;
  }
  return { ...app, countRequests };
}

function pauseTyping() {
  return act(() => jest.advanceTimersByTimeAsync(2000));
}

test('logs the server’s estimate of a sentence with an unknown word', async () => {
  const { log } = await renderWithParser({ body: { foods: [eggs, cake] } });
  await typeFoodText(SENTENCE);
  await screen.findByText('Plum cake');

  await pressButton('Add to lunch');

  expect(readAllRows(log, 'foodEntry')).toMatchObject([{ kcal: 400 }]);
});

test('keeps the portion of a food that the phone had matched', async () => {
  await renderWithParser({ body: { foods: [{ ...eggs, portionWeightG: 100 }, cake] } });

  await typeFoodText(SENTENCE);
  await screen.findByText('Plum cake');

  expect(screen.getByRole('button', { name: 'Amount: 2 large' })).toBeOnTheScreen();
});

test('sends one request for several keystrokes', async () => {
  const { countRequests } = await renderWithParser({ body: { foods: [eggs, cake] } });
  await typeFoodText('two eggs and zwetsch');
  await fillField('Search or describe', SENTENCE);

  await screen.findByText('Plum cake');

  expect(countRequests()).toBe(1);
});

test('sends no request for a sentence without unmatched words', async () => {
  const { countRequests } = await renderWithParser({ body: { foods: [] } });
  await typeFoodText('two eggs and toast');

  await pauseTyping();

  expect(countRequests()).toBe(0);
});

test('keeps the unknown word visible when the answer leaves it out', async () => {
  await renderWithParser({ body: { foods: [eggs] } });

  await typeFoodText(SENTENCE);

  expect(await screen.findByText('AI didn’t recognise this either.')).toBeOnTheScreen();
  expect(screen.getByText('“zwetschgendatschi”')).toBeOnTheScreen();
});

test('keeps the unknown word visible past the daily limit', async () => {
  await renderWithParser({ status: 429, body: { code: 'dailyLimitReached', message: '' } });

  await typeFoodText(SENTENCE);

  expect(await screen.findByText('You’ve used today’s AI estimates.')).toBeOnTheScreen();
  expect(screen.getByText('“zwetschgendatschi”')).toBeOnTheScreen();
});

test('sends no request offline', async () => {
  const { device, countRequests } = await renderWithParser({ body: { foods: [eggs, cake] } });
  await setDeviceState(device, { isOnline: false });
  await typeFoodText(SENTENCE);

  await pauseTyping();

  expect(countRequests()).toBe(0);
  expect(screen.getByText('“zwetschgendatschi”')).toBeOnTheScreen();
});

test('estimates a search without results on request', async () => {
  await renderWithParser({ body: { foods: [cake] } });
  await typeFoodText('zwetschgendatschi');

  await pressButton('Estimate with AI');

  expect(await screen.findByText('Plum cake')).toBeOnTheScreen();
});
