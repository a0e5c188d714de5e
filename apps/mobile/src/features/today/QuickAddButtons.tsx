import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';
import { spacing } from '../../theme/tokens';

const QUICK_ADD_ACTIONS = [
  { label: 'Meal', routeName: 'AddFood' },
  { label: 'Weigh-in', routeName: 'WeighIn' },
  { label: 'Workout', routeName: 'NewWorkout' },
] as const;

export function QuickAddButtons(): ReactNode {
  const navigation = useNavigation();
  return (
    <Row gap="sm" style={styles.row}>
      {QUICK_ADD_ACTIONS.map(({ label, routeName }) => (
        <Button
          key={label}
          variant="secondary"
          size="medium"
          icon={Plus}
          label={label}
          accessibilityLabel={`Add ${label.toLowerCase()}`}
          onPress={() => navigation.navigate(routeName)}
          style={styles.button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  button: { flexGrow: 1, minWidth: '30%', paddingHorizontal: spacing.sm },
});
