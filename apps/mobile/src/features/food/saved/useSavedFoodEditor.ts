import { draftDelete, draftSave } from '@workout-meal-log/domain/changes';
import {
  createSavedFood,
  type PortionedFood,
  type SavedFood,
} from '@workout-meal-log/domain/nutrition';

import { useCommit } from '../../../account/useCommit';
import type { FormActionsProps } from '../../../components/form/FormActions';

const KIND_LABELS: Record<SavedFood['kind'], string> = {
  favorite: 'Favourite',
  custom: 'Food',
  meal: 'Meal',
};

interface SavedFoodEditorOptions {
  rowId: string;
  /** `null` creates a row. */
  initialRow: SavedFood | null;
  /** The kind of a new row. An existing row keeps its own. */
  defaultKind: SavedFood['kind'];
  /** Called after a successful write. */
  onDone: () => void;
}

interface SavedFoodEditor {
  saveFood: (food: PortionedFood) => void;
  actions: Pick<FormActionsProps, 'onDelete' | 'errorMessage'>;
}

export function useSavedFoodEditor({
  rowId,
  initialRow,
  defaultKind,
  onDone,
}: SavedFoodEditorOptions): SavedFoodEditor {
  const { commit, commitError } = useCommit();
  const kind = initialRow?.kind ?? defaultKind;

  function saveFood(food: PortionedFood): void {
    const draft = draftSave('savedFood', initialRow, createSavedFood(food, { id: rowId, kind }));
    if (commit([draft], { confirmation: `${KIND_LABELS[kind]} saved` })) onDone();
  }

  function deleteFood(): void {
    if (!initialRow) return;
    const draft = draftDelete('savedFood', initialRow);
    if (commit([draft], { confirmation: `${KIND_LABELS[kind]} deleted` })) onDone();
  }

  return {
    saveFood,
    actions: { onDelete: initialRow ? deleteFood : undefined, errorMessage: commitError },
  };
}
