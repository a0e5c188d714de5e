import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Column } from '../../../components/Stack';
import { ConnectHealthButton } from '../../health';

export function EmptyHistoryCard({ isFiltered }: { isFiltered: boolean }): ReactNode {
  const navigation = useNavigation();
  return (
    <Card>
      {isFiltered ? (
        <EmptyState title="None of this type yet" message="Log one, or choose another type." />
      ) : (
        <EmptyState
          title="No workouts yet"
          message="Your history and records start with your first workout."
        />
      )}
      <Column gap="sm">
        <Button label="Log a workout" onPress={() => navigation.navigate('LogWorkout')} />
        {!isFiltered && <ConnectHealthButton variant="secondary" />}
      </Column>
    </Card>
  );
}
