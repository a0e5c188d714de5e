import { beforeEach, expect, jest, test } from '@jest/globals';
import { noop } from 'es-toolkit';
import { setAudioModeAsync } from 'expo-audio';
import { speak } from 'expo-speech';

import { createCuePlayer } from './cuePlayer';

const mockPlayer = {
  loop: false,
  seekTo: jest.fn(),
  play: jest.fn(),
  pause: jest.fn(),
  remove: jest.fn(),
  setActiveForLockScreen: jest.fn(),
  clearLockScreenControls: jest.fn(),
  addListener: jest.fn().mockReturnValue({ remove: noop }),
};

jest.mock('expo-audio', () => ({
  createAudioPlayer: () => mockPlayer,
  setAudioModeAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-speech', () => ({ speak: jest.fn() }));

beforeEach(() => void jest.clearAllMocks());

test('mixes with other audio, also in silent mode and in the background', () => {
  createCuePlayer().playSound('tick');

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    interruptionMode: 'mixWithOthers',
    playsInSilentMode: true,
    shouldPlayInBackground: true,
  });
});

test('plays a sound from its beginning', async () => {
  createCuePlayer().playSound('tick');
  await jest.advanceTimersByTimeAsync(0);

  expect(mockPlayer.seekTo).toHaveBeenCalledWith(0);
  expect(mockPlayer.play).toHaveBeenCalledTimes(1);
});

test('speaks in an audio session that lowers other audio', () => {
  createCuePlayer().speak('Rest');

  expect(speak).toHaveBeenCalledWith('Rest', { language: 'en', useApplicationAudioSession: false });
});

test('ticks from a looping track during a background session', () => {
  const onTick = jest.fn();

  createCuePlayer().startBackgroundSession('Morning flow', onTick);

  expect(mockPlayer.loop).toBe(true);
  expect(mockPlayer.addListener).toHaveBeenCalledWith('playbackStatusUpdate', onTick);
});

test('frees the track when the background session ends', () => {
  const endSession = createCuePlayer().startBackgroundSession('Morning flow', noop);

  endSession();

  expect(mockPlayer.remove).toHaveBeenCalledTimes(1);
});
