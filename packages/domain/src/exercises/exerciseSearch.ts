import { deburr, memoize, sortBy } from 'es-toolkit';

import type { Equipment, Exercise, Muscle } from './exercise';

export interface ExerciseFilters {
  query?: string;
  category?: Exercise['category'] | null;
  /** Matches primary muscles only. */
  muscle?: Muscle | null;
  equipment?: Equipment | null;
}

const MATCH_RANKS = { exact: 0, name: 1, alias: 2, attribute: 3, none: 4 };

/** Removes case, accents and punctuation, so that "Pull-up" equals "pull up". */
export function normalizeExerciseName(name: string): string {
  return deburr(name)
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[\s()\-–_,./]+/g, ' ')
    .trim();
}

// Every keystroke compares every name and alias. Queries are not cached, so the catalog bounds this.
const normalizeCatalogText = memoize(normalizeExerciseName);

function hasName(exercise: Exercise, normalizedName: string): boolean {
  return normalizeCatalogText(exercise.name) === normalizedName;
}

function hasAlias(exercise: Exercise, normalizedName: string): boolean {
  return exercise.aliases.some((alias) => normalizeCatalogText(alias) === normalizedName);
}

/** Returns the exercise whose name, or else one of whose aliases, equals `name`. */
export function findExerciseByName(
  exercises: readonly Exercise[],
  name: string,
): Exercise | undefined {
  const normalizedName = normalizeExerciseName(name);
  return (
    exercises.find((exercise) => hasName(exercise, normalizedName)) ??
    exercises.find((exercise) => hasAlias(exercise, normalizedName))
  );
}

/** A plural "s" is dropped from each term, so that "curls" is a prefix of "curl". */
function splitSearchTerms(normalizedQuery: string): string[] {
  return normalizedQuery.split(' ').map((term) => term.replace(/(..)s$/, '$1'));
}

function matchesTerms(text: string, terms: readonly string[]): boolean {
  const words = normalizeCatalogText(text).split(' ');
  return terms.every((term) => words.some((word) => word.startsWith(term)));
}

function rankMatch(exercise: Exercise, normalizedQuery: string, terms: readonly string[]): number {
  const exactNames = [normalizedQuery, terms.join(' ')];
  if (exactNames.some((name) => hasName(exercise, name) || hasAlias(exercise, name))) {
    return MATCH_RANKS.exact;
  }
  if (matchesTerms(exercise.name, terms)) {
    return MATCH_RANKS.name;
  }
  if (exercise.aliases.some((alias) => matchesTerms(alias, terms))) {
    return MATCH_RANKS.alias;
  }
  const attributes = [
    exercise.name,
    exercise.equipment,
    exercise.category,
    ...exercise.primaryMuscles,
  ];
  return matchesTerms(attributes.join(' '), terms) ? MATCH_RANKS.attribute : MATCH_RANKS.none;
}

/** Returns the best matches first; equal matches keep the order of `exercises`. */
export function searchExercises(
  exercises: readonly Exercise[],
  { query = '', category = null, muscle = null, equipment = null }: ExerciseFilters,
): Exercise[] {
  const candidates = exercises
    .filter((exercise) => category === null || exercise.category === category)
    .filter((exercise) => muscle === null || exercise.primaryMuscles.includes(muscle))
    .filter((exercise) => equipment === null || exercise.equipment === equipment);
  const normalizedQuery = normalizeExerciseName(query);
  if (normalizedQuery === '') {
    return candidates;
  }

  const terms = splitSearchTerms(normalizedQuery);
  const matches = candidates
    .map((exercise) => ({ exercise, rank: rankMatch(exercise, normalizedQuery, terms) }))
    .filter((match) => match.rank !== MATCH_RANKS.none);
  return sortBy(matches, ['rank']).map((match) => match.exercise);
}
