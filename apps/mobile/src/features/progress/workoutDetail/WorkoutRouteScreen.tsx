import type { StaticScreenProps } from '@react-navigation/native';
import { getGarminAttribution } from '@workout-meal-log/domain/garmin';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRow } from '../../../account/useLogQuery';
import { DeletedScreen } from '../../../components/screen/DeletedScreen';
import { NavigationBar } from '../../../components/screen/NavigationBar';
import { Column } from '../../../components/Stack';
import { FloatingHeader } from './FloatingHeader';
import { WorkoutMap } from './WorkoutMap';

export function WorkoutRouteScreen({ route }: StaticScreenProps<{ workoutId: string }>): ReactNode {
  const insets = useSafeAreaInsets();
  const samples = useRow('workoutSamples', route.params.workoutId);
  if (!samples) return <DeletedScreen title="This workout was deleted" />;

  return (
    <Column flex={1}>
      <FloatingHeader>
        <NavigationBar dismissIcon="close" title={getGarminAttribution(samples) ?? undefined} />
      </FloatingHeader>
      <WorkoutMap route={samples.route} topInset={insets.top} isInteractive />
    </Column>
  );
}
