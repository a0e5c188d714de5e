import { useNavigation } from '@react-navigation/native';
import type { Routine } from '@workout-meal-log/domain/plans';
import type { ReactNode } from 'react';

import { ListCard } from '../../../components/list/ListCard';
import { TemplateRow } from '../TemplateRow';

export function RoutineListCard({ routines }: { routines: Routine[] }): ReactNode {
  const navigation = useNavigation();
  return (
    <ListCard>
      {routines.map((routine) => (
        <TemplateRow
          key={routine.id}
          template={routine}
          onPress={() => navigation.navigate('Routine', { routineId: routine.id })}
        />
      ))}
    </ListCard>
  );
}
