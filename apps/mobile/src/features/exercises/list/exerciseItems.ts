import {
  type Exercise,
  type ExerciseFilters,
  searchExercises,
} from '@workout-meal-log/domain/exercises';
import { difference, intersection } from 'es-toolkit';

import type { Suggestions } from '../useSuggestions';

export interface ExerciseItem {
  exercise: Exercise;
  sectionTitle: string | null;
  isFirst: boolean;
  isLast: boolean;
}

function createSection(exercises: Exercise[], sectionTitle: string | null): ExerciseItem[] {
  return exercises.map((exercise, index) => ({
    exercise,
    sectionTitle,
    isFirst: index === 0,
    isLast: index === exercises.length - 1,
  }));
}

/** Lists the matching exercises. Without a search query, the suggested ones form a first section. */
export function listExerciseItems(
  exercises: readonly Exercise[],
  filters: ExerciseFilters,
  suggestions?: Suggestions,
): ExerciseItem[] {
  const matches = searchExercises(exercises, filters);
  if (!suggestions || filters.query) return createSection(matches, null);

  const suggestedMatches = intersection(suggestions.exercises, matches);
  const otherTitle = suggestedMatches.length > 0 ? 'Other exercises' : null;
  return [
    ...createSection(suggestedMatches, suggestions.title),
    ...createSection(difference(matches, suggestedMatches), otherTitle),
  ];
}
