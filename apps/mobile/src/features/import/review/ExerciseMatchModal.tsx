import type { CustomExercise } from '@workout-meal-log/domain/exercises';
import type { ExerciseMatches, UnmatchedExercise } from '@workout-meal-log/domain/import';
import { omit, orderBy } from 'es-toolkit';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/form/SearchField';
import { ListCardItem } from '../../../components/list/ListCard';
import { FullScreenModal } from '../../../components/screen/FullScreenModal';
import { ListScreen } from '../../../components/screen/ListScreen';
import { NavigationBar } from '../../../components/screen/NavigationBar';
import { SectionFootnote } from '../../../components/SectionHeader';
import { ExercisePicker } from '../../exercises';
import { UnmatchedExerciseRow } from './UnmatchedExerciseRow';

export interface ExerciseMatchProps {
  unmatchedExercises: UnmatchedExercise[];
  matches: ExerciseMatches;
  onChange: (matches: ExerciseMatches) => void;
}

interface ExerciseMatchModalProps extends ExerciseMatchProps {
  subtitle: string;
  onClose: () => void;
}

/** The most used come first, because matching them matters most. */
function searchUnmatched(exercises: UnmatchedExercise[], query: string): UnmatchedExercise[] {
  const queryText = query.trim().toLowerCase();
  const results = exercises.filter(({ exercise }) =>
    exercise.name.toLowerCase().includes(queryText),
  );
  return orderBy(results, ['setCount'], ['desc']);
}

export function ExerciseMatchModal({
  unmatchedExercises,
  matches,
  subtitle,
  onChange,
  onClose,
}: ExerciseMatchModalProps): ReactNode {
  const [query, setQuery] = useState('');
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const [searchedExercise, setSearchedExercise] = useState<CustomExercise | null>(null);
  const results = searchUnmatched(unmatchedExercises, query);

  function setMatch(exerciseId: string, matchId: string | null): void {
    onChange(
      matchId === null ? omit(matches, [exerciseId]) : { ...matches, [exerciseId]: matchId },
    );
    setExpandedId(null);
  }

  function renderRow(unmatched: UnmatchedExercise): ReactNode {
    const { id } = unmatched.exercise;
    return (
      <UnmatchedExerciseRow
        unmatched={unmatched}
        matchId={matches[id] ?? null}
        isExpanded={id === expandedId}
        onToggle={() => setExpandedId(id === expandedId ? null : id)}
        onMatch={(matchId) => setMatch(id, matchId)}
        onSearch={() => setSearchedExercise(unmatched.exercise)}
      />
    );
  }

  return (
    <FullScreenModal onClose={onClose}>
      <ListScreen
        header={
          <>
            <NavigationBar
              title="Match exercises"
              subtitle={subtitle}
              dismissIcon="close"
              onDismiss={onClose}
            />
            <SearchField placeholder="Search these names" value={query} onChangeText={setQuery} />
            <SectionFootnote>
              A matched name joins that exercise’s history and records. The others become your
              custom exercises.
            </SectionFootnote>
          </>
        }
        footer={<Button label="Done" onPress={onClose} />}
        data={results}
        keyExtractor={({ exercise }) => exercise.id}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === results.length - 1}>
            {renderRow(item)}
          </ListCardItem>
        )}
        emptyState={<EmptyState icon={Search} title="No such name" message="Try fewer letters." />}
      />
      {searchedExercise && (
        <ExercisePicker
          selection="single"
          title={`Match ${searchedExercise.name}`}
          onPick={([match]) => setMatch(searchedExercise.id, match.id)}
          onClose={() => setSearchedExercise(null)}
        />
      )}
    </FullScreenModal>
  );
}
