import type { Exercise } from '@workout-meal-log/domain/exercises';
import type { UnmatchedExercise } from '@workout-meal-log/domain/import';
import { compact, uniqBy } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { List } from '../../../components/list/ListCard';
import { ListRow } from '../../../components/list/ListRow';
import { Row } from '../../../components/Stack';
import { useFormatter } from '../../../formatting/FormatterContext';
import { joinDetails } from '../../../formatting/joinDetails';
import { spacing } from '../../../theme/tokens';
import { ExerciseRow, useExercises } from '../../exercises';

interface MatchActions {
  /** `null` keeps the name as a custom exercise. */
  onMatch: (matchId: string | null) => void;
  onSearch: () => void;
}

interface MatchOptionsProps extends MatchActions {
  suggestions: Exercise[];
  match: Exercise | null;
}

function MatchOptions({ suggestions, match, onMatch, onSearch }: MatchOptionsProps): ReactNode {
  const options = uniqBy(compact([...suggestions, match]), ({ id }) => id);
  const buttonProps = { variant: 'secondary', size: 'medium', style: styles.button } as const;
  return (
    <>
      <List>
        {options.map((exercise) => (
          <ExerciseRow
            key={exercise.id}
            exercise={exercise}
            trailing={exercise.id === match?.id && <Icon glyph={Check} />}
            hasChevron={false}
            onPress={() => onMatch(exercise.id)}
          />
        ))}
      </List>
      <Row gap="sm" style={styles.actions}>
        <Button {...buttonProps} icon={Search} label="Search library" onPress={onSearch} />
        <Button {...buttonProps} label="Keep as custom" onPress={() => onMatch(null)} />
      </Row>
    </>
  );
}

interface UnmatchedExerciseRowProps extends MatchActions {
  unmatched: UnmatchedExercise;
  matchId: string | null;
  isExpanded: boolean;
  onToggle: () => void;
}

export function UnmatchedExerciseRow({
  unmatched,
  matchId,
  isExpanded,
  onToggle,
  ...actions
}: UnmatchedExerciseRowProps): ReactNode {
  const { formatCount } = useFormatter();
  const { getExercise } = useExercises();
  const match = matchId === null ? null : getExercise(matchId);
  const statusText = match ? `Matched to ${match.name}` : 'Custom';
  return (
    <>
      <ListRow
        title={unmatched.exercise.name}
        subtitle={joinDetails([formatCount(unmatched.setCount, 'set'), statusText])}
        trailing={
          <>
            {match && <Icon glyph={Check} size="small" color="trainingText" />}
            <Icon glyph={isExpanded ? ChevronUp : ChevronDown} size="small" color="textTertiary" />
          </>
        }
        hasChevron={false}
        onPress={onToggle}
      />
      {isExpanded && (
        <MatchOptions suggestions={unmatched.suggestions} match={match} {...actions} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap', paddingTop: spacing.xs, paddingBottom: spacing.lg },
  button: { flexGrow: 1 },
});
