import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import type { MealSlot } from '../meals';

/** Returns to Add food, or replaces the scanner with it when the Food tab opened the scanner. */
export function TypeInsteadButton({ slot }: { slot: MealSlot }): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      label="Type it instead"
      onPress={() => navigation.dispatch(StackActions.popTo('AddFood', slot))}
    />
  );
}
