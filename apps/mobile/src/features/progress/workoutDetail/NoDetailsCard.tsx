import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';

export function NoDetailsCard({ workoutId }: { workoutId: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <Card>
      <Column gap="md">
        <Text color="textSecondary" align="center">
          No sets, route or heart rate were recorded.
        </Text>
        <Button
          variant="secondary"
          size="medium"
          label="Add details"
          onPress={() => navigation.navigate('LogWorkout', { workoutId })}
        />
      </Column>
    </Card>
  );
}
