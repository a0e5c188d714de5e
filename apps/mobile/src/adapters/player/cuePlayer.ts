import type { CueSound } from '@workout-meal-log/domain/player';
import { mapValues, once } from 'es-toolkit';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { speak } from 'expo-speech';
import { Platform } from 'react-native';

import silence from '../../../assets/sounds/silence.wav';
import type { CuePlayer } from '../../services/PlayerServices';
import { reportError } from '../reportError';
import { CUE_SOUND_SOURCES } from './cueSounds';

const TICK_INTERVAL_MS = 200;

export function createCuePlayer(): CuePlayer {
  // Both are deferred, so that starting the app does not touch the audio session.
  const loadPlayers = once(() =>
    mapValues(CUE_SOUND_SOURCES, (source) => createAudioPlayer(source)),
  );
  // Playback must wait for this: in the default mode it stops the user's music.
  const configureAudioMode = once(() =>
    setAudioModeAsync({
      interruptionMode: 'mixWithOthers',
      playsInSilentMode: true,
      shouldPlayInBackground: true,
    }).catch(reportError),
  );

  async function playSound(sound: CueSound): Promise<void> {
    await configureAudioMode();
    const player = loadPlayers()[sound];
    await player.seekTo(0);
    player.play();
  }

  // The system suspends an app whose audio stops, so silence fills the gaps between cues.
  function startBackgroundSession(title: string, onTick: () => void): () => void {
    loadPlayers();
    const player = createAudioPlayer(silence, { updateInterval: TICK_INTERVAL_MS });
    const subscription = player.addListener('playbackStatusUpdate', onTick);
    let isReleased = false;

    async function loopSilence(): Promise<void> {
      await configureAudioMode();
      if (isReleased) return;
      player.loop = true;
      // Android ends background playback after about three minutes without a media notification.
      if (Platform.OS === 'android') player.setActiveForLockScreen(true, { title });
      player.play();
    }

    // On iOS, `play` throws when the audio session cannot be activated. The workout must continue.
    loopSilence().catch(reportError);

    return () => {
      isReleased = true;
      subscription.remove();
      player.pause();
      player.clearLockScreenControls();
      // `remove` only unregisters the player; `release` frees its decoder and media session.
      player.remove();
      player.release();
    };
  }

  return {
    playSound: (sound) => void playSound(sound).catch(reportError),
    // In its own audio session, iOS lowers the user's music for the length of the speech.
    speak: (text) => speak(text, { language: 'en', useApplicationAudioSession: false }),
    startBackgroundSession,
  };
}
