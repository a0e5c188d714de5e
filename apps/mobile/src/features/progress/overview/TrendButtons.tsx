import { useNavigation } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';
import Moon from 'lucide-react-native/icons/moon';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Row } from '../../../components/Stack';
import { spacing } from '../../../theme/tokens';

const TRENDS = [
  { routeName: 'Body', icon: Weight, iconColor: 'body' },
  { routeName: 'Sleep', icon: Moon, iconColor: 'sleep' },
  { routeName: 'Calories', icon: Flame, iconColor: 'calories' },
] as const;

export function TrendButtons(): ReactNode {
  const navigation = useNavigation();
  return (
    <Row gap="sm" style={styles.row}>
      {TRENDS.map(({ routeName, ...iconProps }) => (
        <Button
          key={routeName}
          {...iconProps}
          variant="secondary"
          size="medium"
          label={routeName}
          onPress={() => navigation.navigate(routeName)}
          style={styles.button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  button: { flexGrow: 1, minWidth: '31%', paddingHorizontal: spacing.sm },
});
