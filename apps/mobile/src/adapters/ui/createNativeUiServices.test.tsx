import { expect, jest, test } from '@jest/globals';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createNativeUiServices } from './createNativeUiServices';

let mockMeasurementSystem: string | null = null;

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en', measurementSystem: mockMeasurementSystem }],
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(async () => true) }));

test('keeps the splash screen until the app hides it', () => {
  createNativeUiServices();

  expect(preventAutoHideAsync).toHaveBeenCalled();
});

test.each([
  { measurementSystem: 'us', expected: 'imperial' },
  { measurementSystem: 'uk', expected: 'metric' },
  { measurementSystem: null, expected: 'metric' },
])('defaults to $expected units for the system $measurementSystem', (testCase) => {
  mockMeasurementSystem = testCase.measurementSystem;

  expect(createNativeUiServices().localization.defaultUnits).toBe(testCase.expected);
});
