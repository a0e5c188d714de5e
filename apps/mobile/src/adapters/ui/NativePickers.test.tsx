import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { pressButton } from '@workout-meal-log/test/support/screens/interactions';
import { openRoute, renderApp } from '@workout-meal-log/test/support/screens/renderApp';
import { Platform } from 'react-native';

import { NativeDatePicker } from './NativePickers';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: async () => true },
}));

// 00:30 on 9 June in Berlin, where the test clock is at 10 June.
const EARLY_YESTERDAY = new Date('2026-06-08T22:30:00.000Z');
const PICK_EVENT = { nativeEvent: { timestamp: EARLY_YESTERDAY.getTime(), utcOffset: 120 } };

beforeEach(async () => {
  await renderApp({ services: { DatePicker: NativeDatePicker } });
  await openRoute('WeighIn');
  await pressButton('Date: Today');
});

if (Platform.OS === 'ios') {
  describe('on iOS', () => {
    async function selectYesterday() {
      await fireEventAsync(
        screen.UNSAFE_getByProps({ display: 'inline' }),
        'valueChange',
        PICK_EVENT,
        EARLY_YESTERDAY,
      );
    }

    test('picks the local date of the selection on Done', async () => {
      await selectYesterday();

      await pressButton('Done');

      expect(screen.getByRole('button', { name: 'Date: Yesterday' })).toBeOnTheScreen();
    });

    test('keeps the date until Done is pressed', async () => {
      await selectYesterday();

      expect(screen.getByRole('button', { name: 'Date: Today' })).toBeOnTheScreen();
    });
  });
} else {
  describe('on Android', () => {
    function getDialogOptions() {
      return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
    }

    test('picks the local date of the selection', async () => {
      await act(async () => getDialogOptions()?.onValueChange?.(PICK_EVENT, EARLY_YESTERDAY));

      expect(screen.getByRole('button', { name: 'Date: Yesterday' })).toBeOnTheScreen();
    });

    test('allows dates up to the end of today', () => {
      expect(getDialogOptions()?.maximumDate).toEqual(new Date('2026-06-10T21:59:00.000Z'));
    });
  });
}
