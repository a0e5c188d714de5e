import type { Equipment, Exercise, Muscle } from '@workout-meal-log/domain/exercises';
import { capitalize } from 'es-toolkit';

const MAX_DESCRIBED_MUSCLE_COUNT = 2;

export const MUSCLE_LABELS: Record<Muscle, string> = {
  chest: 'Chest',
  shoulders: 'Shoulders',
  biceps: 'Biceps',
  triceps: 'Triceps',
  forearms: 'Forearms',
  traps: 'Traps',
  lats: 'Lats',
  lowerBack: 'Lower back',
  abs: 'Abs',
  obliques: 'Obliques',
  glutes: 'Glutes',
  hipFlexors: 'Hip flexors',
  adductors: 'Adductors',
  quadriceps: 'Quads',
  hamstrings: 'Hamstrings',
  calves: 'Calves',
  shins: 'Shins',
};

export const EQUIPMENT_LABELS: Record<Equipment, string> = {
  barbell: 'Barbell',
  dumbbell: 'Dumbbell',
  kettlebell: 'Kettlebell',
  machine: 'Machine',
  cable: 'Cable',
  bodyweight: 'Bodyweight',
  other: 'Other',
};

/** `Chest, triceps`, primary muscles first. Empty for an exercise without muscles. */
export function describeMuscles({ primaryMuscles, secondaryMuscles }: Exercise): string {
  const muscles = [...primaryMuscles, ...secondaryMuscles].slice(0, MAX_DESCRIBED_MUSCLE_COUNT);
  return capitalize(muscles.map((muscle) => MUSCLE_LABELS[muscle]).join(', '));
}
