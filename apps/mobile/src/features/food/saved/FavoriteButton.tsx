import { type ChangeDraft, draftCreate, draftDelete } from '@workout-meal-log/domain/changes';
import { convertSavedFood, createSavedFood, getFoodKey } from '@workout-meal-log/domain/nutrition';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { IconButton } from '../../../components/IconButton';
import { useServices } from '../../../services/ServicesContext';
import type { PortionForm } from '../editor/usePortionForm';
import { useSavedFoods } from './useSavedFoods';

interface FavoriteButtonProps {
  form: PortionForm;
  /** The sheet commits the drafts, so that a failure appears in its footer. */
  onToggle: (drafts: ChangeDraft[]) => void;
}

export function FavoriteButton({ form, onToggle }: FavoriteButtonProps): ReactNode {
  const { createId } = useServices();
  const description = useWatch({ control: form.methods.control, name: 'description' }).trim();
  const foodKey = getFoodKey({ ...form.food, description });
  const favorite = useSavedFoods().find(
    (savedFood) =>
      savedFood.kind === 'favorite' && getFoodKey(convertSavedFood(savedFood)) === foodKey,
  );

  if (favorite) {
    return (
      <IconButton
        icon={Star}
        isIconFilled
        color="calories"
        accessibilityLabel="Remove from favourites"
        onPress={() => onToggle([draftDelete('savedFood', favorite)])}
      />
    );
  }

  const addFavorite = form.methods.handleSubmit((food) => {
    const savedFood = createSavedFood(food, { id: createId(), kind: 'favorite' });
    onToggle([draftCreate('savedFood', savedFood)]);
  });
  return <IconButton icon={Star} accessibilityLabel="Add to favourites" onPress={addFavorite} />;
}
