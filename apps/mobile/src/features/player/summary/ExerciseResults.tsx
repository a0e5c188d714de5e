import type { NewRecord } from '@workout-meal-log/domain/records';
import { groupSetsByExercise, isWorkingSet, type SetLog } from '@workout-meal-log/domain/workouts';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';

import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/list/ListCard';
import { ListRow } from '../../../components/list/ListRow';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/FormatterContext';
import { maxFontSizeMultiplier } from '../../../theme/typography';
import { useExercises } from '../../exercises';
import { describeSets } from '../../workouts';

interface ExerciseResultsProps {
  sets: SetLog[];
  records: NewRecord[];
}

export function ExerciseResults({ sets, records }: ExerciseResultsProps): ReactNode {
  const formatter = useFormatter();
  const { getExercise } = useExercises();
  const groups = groupSetsByExercise(sets.filter(isWorkingSet));
  if (groups.length === 0) return null;

  return (
    <ListCard>
      {groups.map((group) => {
        const exercise = getExercise(group.exerciseId);
        const hasRecord = records.some(({ exerciseId }) => exerciseId === exercise.id);
        const result = (
          <>
            {hasRecord && <Icon glyph={Trophy} size="small" color="record" />}
            <Text color="textSecondary" maxFontSizeMultiplier={maxFontSizeMultiplier.numeric}>
              {describeSets(group.sets, exercise, formatter)}
            </Text>
          </>
        );
        return <ListRow key={exercise.id} title={exercise.name} trailing={result} />;
      })}
    </ListCard>
  );
}
