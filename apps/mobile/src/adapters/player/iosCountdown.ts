import { pick } from 'es-toolkit';
import { addUserInteractionListener, createLiveActivity } from 'expo-widgets';

import { COLORS_BY_SCHEME } from '../../theme/colors';
import { appLifecycle } from '../core/appLifecycle';
import type { CountdownDisplay } from './CountdownDisplay';
import { renderRestActivity, type RestActivityProps } from './restActivity';

// The Dynamic Island is always dark.
const COLORS = pick(COLORS_BY_SCHEME.dark, ['surface', 'training', 'textPrimary', 'textSecondary']);

export function createIosCountdown(): CountdownDisplay {
  const activityFactory = createLiveActivity<RestActivityProps>('RestActivity', renderRestActivity);
  return {
    async show(countdown) {
      const props = { ...countdown, colors: COLORS };
      const staleDate = new Date(countdown.endsAtMs);
      // An activity outlives the process that started it. iOS starts none from the background.
      const [activity] = activityFactory.getInstances();
      if (activity) await activity.update(props, staleDate);
      else if (appLifecycle.isInForeground()) activityFactory.start(props, undefined, staleDate);
    },

    async hide() {
      await Promise.all(
        activityFactory.getInstances().map((activity) => activity.end('immediate')),
      );
    },

    listenToButtons(onPress) {
      addUserInteractionListener(({ target }) => onPress(target));
    },
  };
}
