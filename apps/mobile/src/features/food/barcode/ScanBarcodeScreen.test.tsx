import { expect, jest, test } from '@jest/globals';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { setPermission } from '@workout-meal-log/dev/fakeDevice';
import { draftCreate } from '@workout-meal-log/domain/changes';
import { buildFoodEntry } from '@workout-meal-log/test/builders/food';
import { createEntitlementsCache } from '@workout-meal-log/test/support/screens/cachedEntitlements';
import { setDeviceState } from '@workout-meal-log/test/support/screens/device';
import {
  fillField,
  pressButton,
  toggleCheckbox,
} from '@workout-meal-log/test/support/screens/interactions';
import { renderApp } from '@workout-meal-log/test/support/screens/renderApp';
import { readAllChanges, readAllRows } from '@workout-meal-log/test/support/testLog';

function renderPaidApp(options?: Parameters<typeof renderApp>[0]) {
  return renderApp({ ...options, keyValueStore: createEntitlementsCache({ tier: 'connect' }) });
}

async function renderPlateWithSoup() {
  const { log } = await renderPaidApp({
    drafts: [draftCreate('foodEntry', buildFoodEntry({ date: '2026-06-09' }))],
  });
  await pressButton('Add meal');
  await toggleCheckbox('Lentil soup');
  return log;
}

async function openScanner() {
  await pressButton('Add meal');
  await pressButton('Scan barcode');
}

async function scanCode(code: string) {
  await openScanner();
  await fillField('Barcode digits', code);
  await fireEventAsync(screen.getByLabelText('Barcode digits'), 'submitEditing');
}

async function scanSampleToPlate() {
  await pressButton('Scan barcode');
  await pressButton('Scan known sample');
  await pressButton('Add to plate');
}

test.each([
  ['UPC-A', '012345678905', 'Greek yogurt, plain'],
  ['EAN-13', '0012345678905', 'Greek yogurt, plain'],
  ['UPC-E', '01234565', 'Toasted oat cereal'],
])('finds a product by its %s code', async (_format, code, expectedName) => {
  await renderPaidApp();

  await scanCode(code);

  expect(await screen.findByRole('heading', { name: expectedName })).toBeOnTheScreen();
});

test('remembers the values that were entered for an unknown EAN-8 code', async () => {
  await renderPaidApp();
  await scanCode('96385074');
  await fillField('Name', 'Oat bar');
  await fillField('Calories', '190');
  await pressButton('Use these values');
  await pressButton('Add to lunch');

  await scanCode('96385074');

  expect(await screen.findByRole('heading', { name: 'Oat bar' })).toBeOnTheScreen();
});

test('offers manual entry for a wrong check digit', async () => {
  await renderPaidApp();

  await scanCode('012345678906');

  expect(await screen.findByText(/This barcode isn’t valid/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('');
});

test('stays paused after manual entry is closed', async () => {
  await renderPaidApp();
  await scanCode('96385074');
  await screen.findByText('No match found');

  await fireEventAsync(screen.getByText('No match found'), 'requestClose');

  expect(screen.getByRole('button', { name: 'Scan again' })).toBeOnTheScreen();
});

test('logs a typed weight of a scanned food', async () => {
  const { log } = await renderPaidApp();
  await scanCode('012345678905');

  await pressButton('Amount: 100 g');
  await fillField('Amount', '250');
  await pressButton('Done');
  await pressButton('Add to lunch');

  expect(readAllRows(log, 'foodEntry')).toMatchObject([{ kcal: 185, proteinG: 25 }]);
});

test('returns to Today after a scanned food is logged', async () => {
  await renderPaidApp();
  await scanCode('012345678905');

  await pressButton('Add to lunch');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('offers manual entry when the lookup fails', async () => {
  await renderPaidApp({
    services: { foodLookup: { findFood: () => Promise.reject(new Error('ENOSPC')) } },
  });

  await scanCode('012345678905');

  expect(await screen.findByRole('heading', { name: 'The lookup failed' })).toBeOnTheScreen();
});

test('asks to check a label whose calories contradict its macros', async () => {
  await renderPaidApp();
  await openScanner();

  await pressButton('Scan suspect sample');

  expect(await screen.findByText('Check the label.')).toBeOnTheScreen();
});

test('logs the corrected values of a label', async () => {
  const { log } = await renderPaidApp();
  await openScanner();
  await pressButton('Scan suspect sample');

  await pressButton('Edit values');
  await fillField('Calories', '120');
  await pressButton('Use these values');
  await pressButton('Add to lunch');

  expect(readAllRows(log, 'foodEntry')).toMatchObject([
    { description: 'Toasted oat cereal', kcal: 120 },
  ]);
});

test('adds a scanned food to a plate that already has food', async () => {
  const log = await renderPlateWithSoup();

  await scanSampleToPlate();
  await pressButton('Add to lunch');

  expect(readAllChanges(log).slice(-2)).toMatchObject([
    { after: { description: 'Lentil soup' } },
    { after: { description: 'Greek yogurt, plain' } },
  ]);
});

test('logs a product twice when it is scanned to the plate twice', async () => {
  const log = await renderPlateWithSoup();

  await scanSampleToPlate();
  await scanSampleToPlate();
  await pressButton('Add to lunch');

  const scannedEntries = readAllRows(log, 'foodEntry').filter(({ source }) => source === 'barcode');
  expect(scannedEntries).toHaveLength(2);
});

test('links to Settings when the camera is denied', async () => {
  const openSettings = jest.fn();
  const { device } = await renderPaidApp({ services: { openSettings } });
  setPermission(device, 'camera', 'denied');
  await openScanner();

  await pressButton('Open Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('starts scanning on return from Settings with the camera allowed', async () => {
  const { device } = await renderPaidApp();
  setPermission(device, 'camera', 'denied');
  await openScanner();

  await setDeviceState(device, { isInForeground: false });
  setPermission(device, 'camera', 'granted');
  await setDeviceState(device, { isInForeground: true });

  expect(await screen.findByLabelText('Barcode digits')).toBeOnTheScreen();
});

test('says that scanning needs a connection while offline', async () => {
  const { device } = await renderPaidApp();
  await setDeviceState(device, { isOnline: false });

  await openScanner();

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});
