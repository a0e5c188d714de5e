import type { StaticScreenProps } from '@react-navigation/native';
import type { CoachCardOf } from '@workout-meal-log/domain/coach';
import type { ReactNode } from 'react';

import { useCloseScreen } from '../../../components/screen/useCloseScreen';
import { ProposedFoodEditor } from '../../food';

export function ProposedFoodScreen({
  route,
}: StaticScreenProps<{ card: CoachCardOf<'food'> }>): ReactNode {
  const { card } = route.params;
  const { date, meal } = card.foodEntry;
  return (
    <ProposedFoodEditor card={card} initialSlot={{ date, meal }} onAccepted={useCloseScreen()} />
  );
}
