import type { PlayerState } from '@workout-meal-log/domain/player';
import { useStore } from 'zustand';

import { useAccount } from '../../../account/AccountContext';
import { getPlayerStore } from '../store/playerStore';

/** Returns the workout in progress, or `null`. */
export function usePlayerState(): PlayerState | null {
  return useStore(getPlayerStore(useAccount().log.database));
}

/** Returns the id of the planned workout that is in progress on this phone, or `null`. */
export function usePlannedIdInProgress(): string | null {
  return useStore(getPlayerStore(useAccount().log.database), (state) => state?.plannedId ?? null);
}
