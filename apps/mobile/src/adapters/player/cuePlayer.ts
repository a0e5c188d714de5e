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
  // Deferred, so that starting the app does not touch the audio session.
  const loadPlayers = once(() => {
    setAudioModeAsync({
      interruptionMode: 'mixWithOthers',
      playsInSilentMode: true,
      shouldPlayInBackground: true,
    }).catch(reportError);
    return mapValues(CUE_SOUND_SOURCES, (source) => createAudioPlayer(source));
  });

  async function playSound(sound: CueSound): Promise<void> {
    const player = loadPlayers()[sound];
    await player.seekTo(0);
    player.play();
  }

  return {
    playSound: (sound) => void playSound(sound).catch(reportError),

    // In its own audio session, iOS lowers the user's music for the length of the speech.
    speak: (text) => speak(text, { language: 'en', useApplicationAudioSession: false }),

    // The system suspends an app whose audio stops, so silence fills the gaps between cues.
    startBackgroundSession(title, onTick) {
      loadPlayers();
      const player = createAudioPlayer(silence, { updateInterval: TICK_INTERVAL_MS });
      const subscription = player.addListener('playbackStatusUpdate', onTick);
      player.loop = true;
      // Android ends background playback after about three minutes without a media notification.
      if (Platform.OS === 'android') player.setActiveForLockScreen(true, { title });
      player.play();

      return () => {
        subscription.remove();
        player.pause();
        player.clearLockScreenControls();
        player.remove();
      };
    },
  };
}
