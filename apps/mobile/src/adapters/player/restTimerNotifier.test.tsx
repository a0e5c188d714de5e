import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { buildRestCountdown, START_MS, toTimeMs } from '@workout-meal-log/test/builders/player';
import { addUserInteractionListener } from 'expo-widgets';
import { Platform } from 'react-native';
import notifee, { AlarmType, EventType } from 'react-native-notify-kit';

import { createRestTimerNotifier } from './restTimerNotifier';

const mockActivity = { update: jest.fn(), end: jest.fn() };
const mockActivityFactory = { start: jest.fn(), getInstances: jest.fn() };

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock('expo-widgets', () => ({
  createLiveActivity: () => mockActivityFactory,
  addUserInteractionListener: jest.fn(),
}));

const mockedNotifee = jest.mocked(notifee);

function createNotifier(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  return createRestTimerNotifier();
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.setSystemTime(START_MS);
  mockActivityFactory.getInstances.mockReturnValue([]);
});

describe.each(['ios', 'android'] as const)('the alert on %s', (platform) => {
  test('is scheduled with the system for the end of the rest', async () => {
    await createNotifier(platform).show(buildRestCountdown());

    const [notification, trigger] = mockedNotifee.createTriggerNotification.mock.lastCall ?? [];
    expect(notification).toMatchObject({ id: 'rest-alert', title: 'Rest is over' });
    expect(trigger).toMatchObject({
      timestamp: toTimeMs(90),
      alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
    });
  });

  test('is cancelled with the countdown', async () => {
    await createNotifier(platform).cancel();

    expect(mockedNotifee.cancelNotification.mock.calls).toContainEqual(['rest-alert']);
  });
});

describe('the countdown on iOS', () => {
  test('starts a Live Activity that is stale at the end of the rest', async () => {
    await createNotifier('ios').show(buildRestCountdown());

    expect(mockActivityFactory.start).toHaveBeenCalledWith(
      expect.objectContaining({ endsAtMs: toTimeMs(90) }),
      undefined,
      new Date(toTimeMs(90)),
    );
  });

  test('updates a running Live Activity instead of starting a second', async () => {
    mockActivityFactory.getInstances.mockReturnValue([mockActivity]);

    await createNotifier('ios').show(buildRestCountdown());

    expect(mockActivity.update).toHaveBeenCalledTimes(1);
    expect(mockActivityFactory.start).not.toHaveBeenCalled();
  });

  test('ends the Live Activity immediately when it is cancelled', async () => {
    mockActivityFactory.getInstances.mockReturnValue([mockActivity]);

    await createNotifier('ios').cancel();

    expect(mockActivity.end).toHaveBeenCalledWith('immediate');
  });

  test('reports a pressed button', () => {
    const onButtonPress = jest.fn();
    createNotifier('ios').subscribe(onButtonPress);
    const [emitInteraction] = jest.mocked(addUserInteractionListener).mock.lastCall ?? [];

    emitInteraction?.({
      type: 'ExpoWidgetsUserInteraction',
      source: '1',
      target: 'skip',
      timestamp: 0,
    });

    expect(onButtonPress.mock.calls).toEqual([['skip']]);
  });
});

describe('the countdown on Android', () => {
  test('is a chronometer that removes itself at zero', async () => {
    await createNotifier('android').show(buildRestCountdown());

    expect(mockedNotifee.displayNotification.mock.lastCall?.[0].android).toMatchObject({
      showChronometer: true,
      chronometerDirection: 'down',
      timestamp: toTimeMs(90),
      timeoutAfter: 90_000,
    });
  });

  test('reports a button that is pressed in the background', async () => {
    const onButtonPress = jest.fn();
    createNotifier('android').subscribe(onButtonPress);
    const [emitEvent] = mockedNotifee.onBackgroundEvent.mock.lastCall ?? [];

    await emitEvent?.({ type: EventType.ACTION_PRESS, detail: { pressAction: { id: 'extend' } } });

    expect(onButtonPress.mock.calls).toEqual([['extend']]);
  });
});
