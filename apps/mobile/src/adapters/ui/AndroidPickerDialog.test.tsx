import { beforeEach, expect, jest, test } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidPickerDialog } from './AndroidPickerDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

beforeEach(() => void jest.clearAllMocks());

function createDialog(onDismiss = jest.fn()) {
  return <AndroidPickerDialog mode="time" value={new Date(0)} onDismiss={onDismiss} />;
}

test('does not open the dialog again when a callback changes', () => {
  render(createDialog());

  screen.rerender(createDialog());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('calls the callback of the latest render', () => {
  const onDismiss = jest.fn();
  render(createDialog());
  screen.rerender(createDialog(onDismiss));

  jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0].onDismiss?.();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('closes the dialog on unmount', () => {
  render(createDialog());

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
