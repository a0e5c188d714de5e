import type { CoachCardOf } from '@workout-meal-log/domain/coach';
import {
  createPortionedFood,
  type FoodEntry,
  listItemFoods,
  type PortionedFood,
} from '@workout-meal-log/domain/nutrition';
import { invariant } from 'es-toolkit';
import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { Button } from '../../../components/Button';
import { ErrorMessage } from '../../../components/ErrorMessage';
import { NavigationBar } from '../../../components/screen/NavigationBar';
import { Screen } from '../../../components/screen/Screen';
import { useFormatter } from '../../../formatting/FormatterContext';
import { useServices } from '../../../services/ServicesContext';
import { useProposal } from '../../proposals';
import { MealSlotButton } from '../add/MealSlotButton';
import { PlateSummary } from '../add/PlateSummary';
import { getMealName, type MealSlot, resolveMealSlot } from '../meals';
import { findEstimateError } from '../nutrients/findFoodError';
import { EstimateView } from './EstimateView';
import { useEstimate } from './useEstimate';

function listEntryFoods(entry: FoodEntry): PortionedFood[] {
  return entry.items.length === 0 ? [createPortionedFood(entry)] : listItemFoods(entry);
}

interface ProposedFoodEditorProps extends PropsWithChildren {
  card: CoachCardOf<'food'>;
  initialSlot: MealSlot;
  onAccepted: () => void;
}

/** A screen that corrects a food card's items and meal, then accepts it. `children` come first. */
export function ProposedFoodEditor({
  card,
  initialSlot,
  onAccepted,
  children,
}: ProposedFoodEditorProps): ReactNode {
  const { id, description, source } = card.foodEntry;
  const { clock } = useServices();
  const { today } = useFormatter();
  const { acceptCard, commitError } = useProposal(card);
  const [slot, setSlot] = useState(initialSlot);
  const estimate = useEstimate(description, {
    foods: listEntryFoods(card.foodEntry),
    unmatchedWords: [],
  });
  invariant(estimate, 'useEstimate must return an estimate for a sentence');
  const { food, items } = estimate;
  const validationError = food && findEstimateError(food);
  const mealName = getMealName(slot.meal);

  function acceptFood(editedFood: PortionedFood): void {
    const foodEntry = { ...editedFood, ...resolveMealSlot(clock, slot), id, source };
    const confirmation = `Added to ${mealName}: ${foodEntry.description}`;
    if (acceptCard({ editedCard: { ...card, foodEntry }, confirmation })) onAccepted();
  }

  const header = (
    <NavigationBar dismissIcon="close">
      <MealSlotButton slot={slot} onChange={setSlot} />
    </NavigationBar>
  );
  const footer = food && (
    <>
      <PlateSummary date={slot.date ?? today} items={items.map((item) => item.food)} />
      <ErrorMessage message={validationError ?? commitError} />
      <Button
        label={`Add to ${mealName}`}
        isDisabled={validationError !== null}
        onPress={() => acceptFood(food)}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer} footerVariant="panel">
      {children}
      <EstimateView estimate={estimate} />
    </Screen>
  );
}
