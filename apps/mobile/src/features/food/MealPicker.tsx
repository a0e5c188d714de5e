import { type Meal, MEALS } from '@workout-meal-log/domain/nutrition';
import type { ReactNode } from 'react';

import { SegmentedControl } from '../../components/form/SegmentedControl';
import { MEAL_LABELS } from './meals';

export function MealPicker(props: { value: Meal; onChange: (meal: Meal) => void }): ReactNode {
  return (
    <SegmentedControl accessibilityLabel="Meal" options={MEALS} labels={MEAL_LABELS} {...props} />
  );
}
