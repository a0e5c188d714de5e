import {
  clearBackgroundTypes,
  configureBackgroundTypes,
  disableAllBackgroundDelivery,
  subscribeToChanges,
  UpdateFrequency,
} from '@kingstinct/react-native-healthkit';

import { reportError } from '../../reportError';

// Heart rate is left out: it changes every few minutes, and only a workout makes it relevant.
export const OBSERVED_TYPES = [
  'HKWorkoutTypeIdentifier',
  'HKWorkoutRouteTypeIdentifier',
  'HKCategoryTypeIdentifierSleepAnalysis',
  'HKQuantityTypeIdentifierBodyMass',
] as const;

let subscriptions: { remove: () => void }[] = [];

export async function startObserving(onChange: () => Promise<void>): Promise<void> {
  // Configuring drops the callbacks of existing subscriptions, so it must come first.
  await configureBackgroundTypes([...OBSERVED_TYPES], UpdateFrequency.immediate);
  subscriptions = OBSERVED_TYPES.map((type) =>
    subscribeToChanges(type, ({ errorMessage }) => {
      if (errorMessage) reportError(new Error(`Observing ${type} failed: ${errorMessage}`));
      else void onChange();
    }),
  );
}

export async function stopObserving(): Promise<void> {
  for (const subscription of subscriptions.splice(0)) subscription.remove();
  await clearBackgroundTypes();
  await disableAllBackgroundDelivery();
}
