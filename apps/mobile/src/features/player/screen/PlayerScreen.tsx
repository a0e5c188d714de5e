import type { ReactNode } from 'react';

import { NavigationBar } from '../../../components/screen/NavigationBar';
import { Screen } from '../../../components/screen/Screen';
import { usePlayerState } from '../hooks/usePlayerState';

// SCAFFOLD
export function PlayerScreen(): ReactNode {
  return <Screen header={<NavigationBar dismissIcon="close" title={usePlayerState()?.title} />} />;
}
