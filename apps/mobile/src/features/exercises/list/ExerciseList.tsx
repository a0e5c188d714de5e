import type { FlashListRef } from '@shopify/flash-list';
import { type Exercise, type ExerciseFilters } from '@workout-meal-log/domain/exercises';
import { MAX_NAME_LENGTH } from '@workout-meal-log/domain/fields';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/form/SearchField';
import { ListCardItem } from '../../../components/list/ListCard';
import { ListScreen } from '../../../components/screen/ListScreen';
import { SectionHeader } from '../../../components/SectionHeader';
import { Column } from '../../../components/Stack';
import { spacing } from '../../../theme/tokens';
import type { Suggestions } from '../useSuggestions';
import { ExerciseFilterBar } from './ExerciseFilterBar';
import { type ExerciseItem, listExerciseItems } from './exerciseItems';

interface ExerciseListProps {
  exercises: readonly Exercise[];
  suggestions?: Suggestions;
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
  const listRef = useRef<FlashListRef<ExerciseItem>>(null);
  const items = listExerciseItems(exercises, filters, props.suggestions);
  const listProps = { ref: listRef, data: items };
  const emptyAction = items.length === 0 && props.emptyAction;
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
      keyExtractor={({ exercise }) => exercise.id}
      keyboardDismissMode="on-drag"
      renderItem={({ item: { exercise, sectionTitle, isFirst, isLast }, index }) => (
        <Column gap="md" style={isFirst && index > 0 && styles.laterSection}>
          {isFirst && sectionTitle !== null && <SectionHeader title={sectionTitle} />}
          <ListCardItem isFirst={isFirst} isLast={isLast}>
            {props.renderRow(exercise)}
          </ListCardItem>
        </Column>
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

const styles = StyleSheet.create({ laterSection: { paddingTop: spacing.cardGap } });
