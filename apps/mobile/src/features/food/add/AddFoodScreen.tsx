import type { StaticScreenProps } from '@react-navigation/native';
import type { PortionedFood } from '@workout-meal-log/domain/nutrition';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../../components/Button';
import { ErrorMessage } from '../../../components/ErrorMessage';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { NavigationBar } from '../../../components/screen/NavigationBar';
import { useFormatter } from '../../../formatting/FormatterContext';
import { useServices } from '../../../services/ServicesContext';
import { CameraButtons } from '../CameraButtons';
import { ManualFoodSheet } from '../editor/ManualFoodSheet';
import { getCurrentMeal, getMealName, type MealSlot } from '../meals';
import { FoodListScreen } from './FoodListScreen';
import { FoodTextField } from './FoodTextField';
import { MealSlotButton } from './MealSlotButton';
import { PlateSummary } from './PlateSummary';
import { useFoodText } from './useFoodText';
import { usePlate } from './usePlate';
import { usePlateSubmission } from './usePlateSubmission';

type AddFoodParams = Partial<MealSlot> & { scannedFood?: PortionedFood };

export function AddFoodScreen({ route }: StaticScreenProps<AddFoodParams | undefined>): ReactNode {
  const { clock } = useServices();
  const { today } = useFormatter();
  const [slot, setSlot] = useState<MealSlot>(() => ({
    date: route.params?.date,
    meal: route.params?.meal ?? getCurrentMeal(clock),
  }));
  const [isManualOpen, setIsManualOpen] = useState(false);
  const foodText = useFoodText();
  const plate = usePlate(route.params?.scannedFood);
  const { items, isValid, errorMessage, logItems } = usePlateSubmission(slot, plate, foodText);
  const { discardPrompt, closeForm } = useDiscardGuard(items.length > 0);

  function openManualEntry(): void {
    Keyboard.dismiss();
    setIsManualOpen(true);
  }

  function submitPlate(): void {
    if (logItems()) closeForm();
  }

  const header = (
    <>
      <NavigationBar
        dismissIcon="close"
        trailing={
          <Button variant="secondary" size="medium" label="Manual" onPress={openManualEntry} />
        }
      >
        <MealSlotButton slot={slot} onChange={setSlot} />
      </NavigationBar>
      <FoodTextField
        text={foodText.text}
        onChangeText={foodText.setText}
        trailing={<CameraButtons slot={slot} hasPlate={items.length > 0} />}
      />
    </>
  );
  const footer = items.length > 0 && (
    <>
      <PlateSummary date={slot.date ?? today} items={items} />
      <ErrorMessage message={errorMessage} />
      <Button
        label={`Add to ${getMealName(slot.meal)}`}
        isDisabled={!isValid}
        onPress={submitPlate}
      />
    </>
  );

  return (
    <>
      <FoodListScreen
        header={header}
        footer={footer}
        footerVariant="panel"
        slot={slot}
        foodText={foodText}
        plate={plate}
        onEnterManually={openManualEntry}
      />
      {isManualOpen && (
        <ManualFoodSheet
          initialName={foodText.interpretation.kind === 'quickAdd' ? '' : foodText.text}
          onSubmit={(food) => {
            // The manual entry replaces what was typed.
            plate.addFood(food);
            foodText.setText('');
          }}
          onClose={() => setIsManualOpen(false)}
        />
      )}
      {discardPrompt}
    </>
  );
}
