import type { PropsWithChildren, ReactNode } from 'react';

import { NavigationBar } from '../../components/screen/NavigationBar';
import { Screen } from '../../components/screen/Screen';

export function ImportStep({
  footer,
  children,
}: PropsWithChildren<{ footer: ReactNode }>): ReactNode {
  return (
    <Screen header={<NavigationBar title="Import history" />} footer={footer}>
      {children}
    </Screen>
  );
}
