/** A test or a developer selects a behaviour by writing it to the key-value store under this key. */
export const STORE_BEHAVIOR_KEY = 'fakeStore/behavior';

/** A `pending` purchase is paid once the behaviour changes. */
export const STORE_BEHAVIORS = ['approve', 'pending', 'cancel', 'fail', 'unavailable'] as const;

export type StoreBehavior = (typeof STORE_BEHAVIORS)[number];
