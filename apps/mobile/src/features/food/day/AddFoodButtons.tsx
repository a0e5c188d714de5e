import { useNavigation } from '@react-navigation/native';
import type { LocalDate } from '@workout-meal-log/domain/dates';
import { type Meal, suggestNextMeal } from '@workout-meal-log/domain/nutrition';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Row } from '../../../components/Stack';
import { useServices } from '../../../services/ServicesContext';
import { CameraButtons } from '../CameraButtons';
import { getCurrentMeal, getMealName } from '../meals';

interface AddFoodButtonsProps {
  pastDate: LocalDate | undefined;
  loggedMeals: Meal[];
}

export function AddFoodButtons({ pastDate, loggedMeals }: AddFoodButtonsProps): ReactNode {
  const navigation = useNavigation();
  const { clock, appLifecycle } = useServices();
  // Read again when the app returns to the foreground, which may be hours later.
  const currentMeal = useSyncExternalStore(appLifecycle.subscribe, () => getCurrentMeal(clock));
  const meal = pastDate === undefined ? currentMeal : suggestNextMeal(loggedMeals);
  const slot = { date: pastDate, meal };
  return (
    <Row gap="sm">
      <Button
        icon={Plus}
        label={`Add ${getMealName(meal)}`}
        onPress={() => navigation.navigate('AddFood', slot)}
        style={styles.addButton}
      />
      <CameraButtons size="large" slot={slot} />
    </Row>
  );
}

const styles = StyleSheet.create({ addButton: { flex: 1 } });
