import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';

import { useRow } from '../../../account/useLogQuery';
import { IconButton } from '../../../components/IconButton';
import { DeletedScreen } from '../../../components/screen/DeletedScreen';
import { NavigationBar } from '../../../components/screen/NavigationBar';
import { Screen } from '../../../components/screen/Screen';
import { MapScreenLayout } from './MapScreenLayout';
import { WorkoutSections } from './WorkoutSections';

export function WorkoutDetailScreen({
  route,
}: StaticScreenProps<{ workoutId: string }>): ReactNode {
  const { workoutId } = route.params;
  const navigation = useNavigation();
  const workout = useRow('workout', workoutId);
  const samples = useRow('workoutSamples', workoutId);
  if (!workout) return <DeletedScreen title="This workout was deleted" />;

  const header = (
    <NavigationBar
      trailing={
        <IconButton
          icon={Ellipsis}
          accessibilityLabel="Workout options"
          onPress={() => navigation.navigate('WorkoutOptions', { workoutId })}
        />
      }
    />
  );
  const sections = <WorkoutSections workout={workout} samples={samples} />;
  if (!samples || samples.route.length < 2) return <Screen header={header}>{sections}</Screen>;

  return (
    <MapScreenLayout
      header={header}
      route={samples.route}
      onPressMap={() => navigation.navigate('WorkoutRoute', { workoutId })}
    >
      {sections}
    </MapScreenLayout>
  );
}
