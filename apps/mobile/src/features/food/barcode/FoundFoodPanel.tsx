import { StackActions, useNavigation } from '@react-navigation/native';
import type { PortionedFood } from '@workout-meal-log/domain/nutrition';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '../../../components/Banner';
import { CardHeader } from '../../../components/Card';
import { FormActions } from '../../../components/form/FormActions';
import { Metric } from '../../../components/Metric';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { PortionSheet } from '../editor/PortionSheet';
import { AmountStepper } from '../items/AmountStepper';
import { getMealName, type MealSlot } from '../meals';
import { MacroLine } from '../nutrients/MacroLine';
import { useLogFoods } from '../useLogFoods';
import type { FoundFood } from './useBarcodeMatch';

export type ScanDestination = {
  slot: MealSlot;
  /** Returns the food to Add food, whose plate is not empty, instead of logging it. */
  addsToPlate?: boolean;
};

interface FoundFoodPanelProps {
  match: FoundFood;
  destination: ScanDestination;
}

export function FoundFoodPanel({ match, destination }: FoundFoodPanelProps): ReactNode {
  const navigation = useNavigation();
  const { formatKcal } = useFormatter();
  const { slot, addsToPlate } = destination;
  const { logFoods, commitError } = useLogFoods(slot);
  const [food, setFood] = useState<PortionedFood>({ ...match.food, source: 'barcode' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function addFood(): void {
    if (addsToPlate) {
      navigation.dispatch(StackActions.popTo('AddFood', { ...slot, scannedFood: food }));
    } else if (logFoods([food])) {
      navigation.dispatch(StackActions.popToTop());
    }
  }

  return (
    <>
      <Column gap="xs" style={styles.summary}>
        <CardHeader
          icon={CircleCheck}
          tone="calories"
          title={match.status === 'own' ? 'Found · your values' : 'Found · label values'}
        />
        <Text role="heading" variant="title" numberOfLines={2}>
          {food.description}
        </Text>
        <Row gap="sm" style={styles.amounts}>
          <Column flex={1}>
            <Metric variant="metricMedium">{formatKcal(food.kcal)}</Metric>
            <MacroLine nutrients={food} />
          </Column>
          <AmountStepper
            food={food}
            onChange={setFood}
            onPressAmount={() => setIsSheetOpen(true)}
          />
        </Row>
      </Column>
      {match.status === 'suspect' && (
        <Banner
          icon={TriangleAlert}
          title="Check the label."
          message="These calories don’t match the protein, carbs and fat."
        />
      )}
      <FormActions
        saveLabel={`Add to ${addsToPlate ? 'plate' : getMealName(slot.meal)}`}
        onSave={addFood}
        errorMessage={commitError}
      />
      {isSheetOpen && (
        <PortionSheet
          food={food}
          submitLabel="Done"
          onSubmit={setFood}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
  amounts: { paddingTop: spacing.sm },
});
