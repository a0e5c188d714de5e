import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactNode, useState } from 'react';

import { IconBadge } from '../../../components/IconBadge';
import { ListCard } from '../../../components/list/ListCard';
import { ListRow } from '../../../components/list/ListRow';
import { useFormatter } from '../../../formatting/FormatterContext';
import { joinDetails } from '../../../formatting/joinDetails';
import { ExerciseMatchModal, type ExerciseMatchProps } from './ExerciseMatchModal';

export function UnmatchedExercisesCard(props: ExerciseMatchProps): ReactNode {
  const { unmatchedExercises, matches } = props;
  const { formatCount, formatNumber } = useFormatter();
  const [isMatching, setIsMatching] = useState(false);
  const matchedCount = unmatchedExercises.filter(({ exercise }) => exercise.id in matches).length;
  const customCount = unmatchedExercises.length - matchedCount;
  const statusText = joinDetails([
    matchedCount > 0 && `${formatNumber(matchedCount)} matched`,
    customCount > 0 && `${formatNumber(customCount)} kept as custom`,
  ]);

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconBadge icon={ListChecks} tone="training" />}
          title={`${formatCount(unmatchedExercises.length, 'exercise')} not in the library`}
          subtitle={statusText}
          value="Match"
          onPress={() => setIsMatching(true)}
        />
      </ListCard>
      {isMatching && (
        <ExerciseMatchModal {...props} subtitle={statusText} onClose={() => setIsMatching(false)} />
      )}
    </>
  );
}
