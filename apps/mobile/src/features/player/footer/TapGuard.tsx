import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { Column } from '../../../components/Stack';

const GUARD_DURATION_MS = 400;

/** Wraps the buttons that replace Complete set, so that a double tap does not reach them. */
export function TapGuard({ children }: PropsWithChildren): ReactNode {
  const [acceptsTaps, setAcceptsTaps] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setAcceptsTaps(true), GUARD_DURATION_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <Column gap="sm" style={{ pointerEvents: acceptsTaps ? 'auto' : 'none' }}>
      {children}
    </Column>
  );
}
