import { useNavigation } from '@react-navigation/native';
import Apple from 'lucide-react-native/icons/apple';
import Plus from 'lucide-react-native/icons/plus';
import Soup from 'lucide-react-native/icons/soup';
import Star from 'lucide-react-native/icons/star';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import type { Collection } from './useCollection';

const EMPTY_STATES = {
  recent: {
    icon: Utensils,
    title: 'What did you eat?',
    message: 'Type a food like “banana”, a meal like “two eggs and toast”, or just the calories.',
  },
  favorite: {
    icon: Star,
    title: 'No favourites yet',
    message: 'Open any food and tap its star to keep it here.',
  },
  custom: {
    icon: Apple,
    title: 'No foods of your own yet',
    message: 'Enter a label or a recipe once, then add it with one tap.',
  },
  meal: {
    icon: Soup,
    title: 'No saved meals yet',
    message: 'Group the foods you often eat together, then add them with one tap.',
  },
};

const BUTTON_PROPS = { variant: 'secondary', size: 'medium', icon: Plus } as const;

export function CollectionFooter({
  collection,
  isEmpty,
}: {
  collection: Collection;
  isEmpty: boolean;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      {isEmpty && <EmptyState tone="calories" {...EMPTY_STATES[collection]} />}
      {collection === 'custom' && (
        <Button
          {...BUTTON_PROPS}
          label="New food"
          onPress={() => navigation.navigate('SavedFood', {})}
        />
      )}
      {collection === 'meal' && (
        <Button
          {...BUTTON_PROPS}
          label="New meal"
          onPress={() => navigation.navigate('SavedMeal', {})}
        />
      )}
    </>
  );
}
