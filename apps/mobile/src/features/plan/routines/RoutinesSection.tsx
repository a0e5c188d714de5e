import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SectionHeader } from '../../../components/SectionHeader';
import { TextButton } from '../../../components/TextButton';
import { RoutineListCard } from './RoutineListCard';
import { useRoutinePreview } from './useRoutines';

export function RoutinesSection(): ReactNode {
  const navigation = useNavigation();
  const { title, routines } = useRoutinePreview();
  return (
    <>
      <SectionHeader
        title={title}
        trailing={
          <TextButton
            label="See all"
            accessibilityLabel="See all routines"
            onPress={() => navigation.navigate('Routines')}
          />
        }
      />
      <RoutineListCard routines={routines} />
    </>
  );
}
