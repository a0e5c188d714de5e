import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { pressButton } from '@workout-meal-log/test/support/screens/interactions';
import { renderApp } from '@workout-meal-log/test/support/screens/renderApp';
import { noop } from 'es-toolkit';

function FailingView(): never {
  throw new Error('Native view failed');
}

async function renderFailedApp() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(noop);
  await renderApp({ services: { SheetContainer: FailingView } });
  await pressButton('Add weigh-in');
}

test('shows a message in place of a screen that fails to render', async () => {
  await renderFailedApp();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('returns to Today after a render failure', async () => {
  await renderFailedApp();

  await pressButton('Try again');

  expect(await screen.findByText('Nothing logged yet')).toBeOnTheScreen();
});
