import type { FlashListRef } from '@shopify/flash-list';
import {
  type Exercise,
  type ExerciseFilters,
  searchExercises,
} from '@workout-meal-log/domain/exercises';
import { MAX_NAME_LENGTH } from '@workout-meal-log/domain/fields';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useMemo, useRef } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/form/SearchField';
import { ListCardItem } from '../../../components/list/ListCard';
import { ListScreen } from '../../../components/screen/ListScreen';
import { Column } from '../../../components/Stack';
import { ExerciseFilterBar } from './ExerciseFilterBar';

interface ExerciseListProps {
  exercises: readonly Exercise[];
  filters: ExerciseFilters;
  onFiltersChange: (filters: ExerciseFilters) => void;
  renderRow: (exercise: Exercise) => ReactNode;
  navigationBar: ReactNode;
  footer?: ReactNode;
  /** Shown above `footer` while no exercise matches. */
  emptyAction?: ReactNode;
}

/** A whole screen: the search field, the filters and the matching exercises. */
export function ExerciseList({ exercises, filters, ...props }: ExerciseListProps): ReactNode {
  const listRef = useRef<FlashListRef<Exercise>>(null);
  const matches = useMemo(() => searchExercises(exercises, filters), [exercises, filters]);
  const listProps = { ref: listRef, data: matches };
  const emptyAction = matches.length === 0 && props.emptyAction;
  const hasFooter = Boolean(emptyAction) || Boolean(props.footer);

  function changeFilters(nextFilters: ExerciseFilters): void {
    // The best match is first.
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    props.onFiltersChange(nextFilters);
  }

  return (
    <ListScreen
      {...listProps}
      header={
        <>
          {props.navigationBar}
          <Column gap="sm">
            <SearchField
              placeholder="Search exercises"
              maxLength={MAX_NAME_LENGTH}
              value={filters.query ?? ''}
              onChangeText={(query) => changeFilters({ ...filters, query })}
            />
            <ExerciseFilterBar filters={filters} onChange={changeFilters} />
          </Column>
        </>
      }
      footer={
        hasFooter && (
          <>
            {emptyAction}
            {props.footer}
          </>
        )
      }
      keyExtractor={(exercise) => exercise.id}
      keyboardDismissMode="on-drag"
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === matches.length - 1}>
          {props.renderRow(item)}
        </ListCardItem>
      )}
      emptyState={
        <EmptyState
          icon={SearchX}
          title="No exercise found"
          message="Try another name or fewer filters."
        />
      }
    />
  );
}
