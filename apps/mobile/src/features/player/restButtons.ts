import type { PlayerAction } from '@workout-meal-log/domain/player';

import type { RestButtonId } from '../../services/PlayerServices';

const REST_STEP_SEC = 15;

/** The buttons of the rest panel and of the lock screen. */
export const REST_BUTTONS: Record<RestButtonId, { label: string; action: PlayerAction }> = {
  shorten: {
    label: `−${REST_STEP_SEC} s`,
    action: { type: 'adjustRest', deltaSec: -REST_STEP_SEC },
  },
  extend: { label: `+${REST_STEP_SEC} s`, action: { type: 'adjustRest', deltaSec: REST_STEP_SEC } },
  skip: { label: 'Skip', action: { type: 'skipRest' } },
};
