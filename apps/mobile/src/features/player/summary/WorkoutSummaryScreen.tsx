import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useRow } from '../../../account/useLogQuery';
import { NavigationBar } from '../../../components/screen/NavigationBar';
import { Screen } from '../../../components/screen/Screen';

// SCAFFOLD
export function WorkoutSummaryScreen({
  route,
}: StaticScreenProps<{ workoutId: string }>): ReactNode {
  const workout = useRow('workout', route.params.workoutId);
  return <Screen header={<NavigationBar dismissIcon="close" title={workout?.title} />} />;
}
