import { useEffect, useState } from 'react';

import { useServices } from './ServicesContext';

const REFRESH_INTERVAL_MS = 250;

/** Renders its component several times a second, so call it in the smallest one that shows time. */
export function useNowMs(): number {
  const { clock, appLifecycle } = useServices();
  const [nowMs, setNowMs] = useState(() => Date.parse(clock.getNow()));

  useEffect(() => {
    const interval = setInterval(() => {
      if (appLifecycle.isInForeground()) setNowMs(Date.parse(clock.getNow()));
    }, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [clock, appLifecycle]);

  return nowMs;
}
