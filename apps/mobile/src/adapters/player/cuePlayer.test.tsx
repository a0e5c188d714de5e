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
  release: jest.fn(),
  setActiveForLockScreen: jest.fn(),
  clearLockScreenControls: jest.fn(),
  addListener: jest.fn().mockReturnValue({ remove: noop }),
};

jest.mock('expo-audio', () => ({
  createAudioPlayer: () => mockPlayer,
  setAudioModeAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-speech', () => ({ speak: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
  mockPlayer.loop = false;
});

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

test('plays a looping track during a background session', async () => {
  createCuePlayer().startBackgroundSession('Morning flow', noop);
  await jest.advanceTimersByTimeAsync(0);

  expect(mockPlayer.loop).toBe(true);
  expect(mockPlayer.play).toHaveBeenCalledTimes(1);
});

test('subscribes onTick to the status updates of the track', () => {
  const onTick = jest.fn();

  createCuePlayer().startBackgroundSession('Morning flow', onTick);

  expect(mockPlayer.addListener).toHaveBeenCalledWith('playbackStatusUpdate', onTick);
});

test('does not start the track before the audio mode is set', async () => {
  jest.mocked(setAudioModeAsync).mockReturnValueOnce(new Promise(noop));

  createCuePlayer().startBackgroundSession('Morning flow', noop);
  await jest.advanceTimersByTimeAsync(0);

  expect(mockPlayer.play).not.toHaveBeenCalled();
});

test('does not start the track of a session that has already ended', async () => {
  const endSession = createCuePlayer().startBackgroundSession('Morning flow', noop);

  endSession();
  await jest.advanceTimersByTimeAsync(0);

  expect(mockPlayer.play).not.toHaveBeenCalled();
});

test('reports a track that cannot start instead of throwing', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(noop);
  mockPlayer.play.mockImplementationOnce(() => {
    throw new Error('Session activation failed');
  });

  createCuePlayer().startBackgroundSession('Morning flow', noop);
  await jest.advanceTimersByTimeAsync(0);

  expect(logError).toHaveBeenCalledWith(new Error('Session activation failed'));
});

test('releases the track when the background session ends', () => {
  const endSession = createCuePlayer().startBackgroundSession('Morning flow', noop);

  endSession();

  expect(mockPlayer.release).toHaveBeenCalledTimes(1);
});
