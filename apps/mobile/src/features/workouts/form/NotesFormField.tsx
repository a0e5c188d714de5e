import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { ErrorMessage } from '../../../components/ErrorMessage';
import { Input } from '../../../components/form/TextField';
import { Text } from '../../../components/Text';
import { size, spacing } from '../../../theme/tokens';
import type { WorkoutControl } from './useWorkoutForm';

export function NotesFormField({ control }: { control: WorkoutControl }): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'notes' });
  return (
    <Card style={styles.card}>
      <Text variant="footnote" color="textSecondary">
        Notes
      </Text>
      <Input
        ref={ref}
        aria-label="Notes"
        multiline
        placeholder="How did it go?"
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      <ErrorMessage message={fieldState.error?.message} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  input: { minHeight: size.minTouchTarget, textAlignVertical: 'top' },
});
