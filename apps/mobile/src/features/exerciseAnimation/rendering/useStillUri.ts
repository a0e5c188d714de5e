import { noop } from 'es-toolkit';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '../../../services/ServicesContext';
import { type FigureSpec, findCachedStillUri, getStillUri } from './figureCache';
import { scheduleRenderTask } from './renderQueue';

/**
 * Returns `undefined` until the still is cached, and renders it while `isEnabled`.
 * A row that scrolls away cancels its render.
 */
export function useStillUri(
  spec: FigureSpec,
  sizePx: number,
  isEnabled: boolean,
): string | undefined {
  const { reportError } = useServices();
  const scheduleStill = useCallback(
    (onRendered: () => void) => {
      if (!isEnabled || findCachedStillUri(spec, sizePx) !== undefined) return noop;
      return scheduleRenderTask(() => {
        getStillUri(spec, sizePx);
        onRendered();
        return false;
      }, reportError);
    },
    [spec, sizePx, isEnabled, reportError],
  );
  return useSyncExternalStore(scheduleStill, () => findCachedStillUri(spec, sizePx));
}
