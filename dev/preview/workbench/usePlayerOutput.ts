import {
  type FakePlayerOutput,
  parsePlayerOutput,
  PLAYER_OUTPUT_STORAGE_KEY,
  readPlayerOutput,
} from '@workout-meal-log/dev/fakePlayer/fakePlayerOutput';
import { CUE_SOUND_SOURCES } from '@workout-meal-log/mobile/src/adapters/player/cueSounds';
import { useEffect, useState } from 'react';

function playNewCues(previousOutput: FakePlayerOutput, output: FakePlayerOutput): void {
  for (const sound of output.sounds.slice(previousOutput.sounds.length)) {
    new Audio(String(CUE_SOUND_SOURCES[sound])).play().catch(console.warn);
  }
  for (const text of output.spokenTexts.slice(previousOutput.spokenTexts.length)) {
    speechSynthesis.speak(new SpeechSynthesisUtterance(text));
  }
}

/** Follows what the player's fakes record in the app's frame, and plays their cues aloud. */
export function usePlayerOutput(): FakePlayerOutput {
  const [output, setOutput] = useState(() => readPlayerOutput(localStorage));

  useEffect(() => {
    function handleStorageChange({ key, oldValue, newValue }: StorageEvent): void {
      if (key !== PLAYER_OUTPUT_STORAGE_KEY) return;
      const newOutput = parsePlayerOutput(newValue);
      playNewCues(parsePlayerOutput(oldValue), newOutput);
      setOutput(newOutput);
    }
    window.addEventListener('storage', handleStorageChange);
    return () => window.removeEventListener('storage', handleStorageChange);
  }, []);

  return output;
}
