import type { RestCountdown } from '../../services/PlayerServices';

/** One platform's way to count down on the lock screen. */
export interface CountdownDisplay {
  show: (countdown: RestCountdown) => Promise<void>;
  hide: () => Promise<void>;
  /** Call it once, while the bundle loads. */
  listenToButtons: (onPress: (buttonId: string | undefined) => void) => void;
}
