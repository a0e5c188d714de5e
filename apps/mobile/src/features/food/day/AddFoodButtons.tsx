import { useNavigation } from '@react-navigation/native';
import type { LocalDate } from '@workout-meal-log/domain/dates';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Row } from '../../../components/Stack';
import { useServices } from '../../../services/ServicesContext';
import { CameraButtons } from '../CameraButtons';
import { getCurrentMeal, getMealName } from '../meals';

export function AddFoodButtons({ pastDate }: { pastDate: LocalDate | undefined }): ReactNode {
  const navigation = useNavigation();
  const { clock, appLifecycle } = useServices();
  // Read again when the app returns to the foreground, which may be hours later.
  const meal = useSyncExternalStore(appLifecycle.subscribe, () => getCurrentMeal(clock));
  const slot = { date: pastDate, meal };
  return (
    <Row gap="sm">
      <Button
        icon={Plus}
        label={pastDate === undefined ? `Add ${getMealName(meal)}` : 'Add food'}
        onPress={() => navigation.navigate('AddFood', slot)}
        style={styles.addButton}
      />
      <CameraButtons size="large" slot={slot} />
    </Row>
  );
}

const styles = StyleSheet.create({ addButton: { flex: 1 } });
