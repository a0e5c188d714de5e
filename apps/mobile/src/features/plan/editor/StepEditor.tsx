import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ErrorMessage } from '../../../components/ErrorMessage';
import { TextField } from '../../../components/form/TextField';
import { Column } from '../../../components/Stack';
import { spacing } from '../../../theme/tokens';
import { StepRow } from '../steps/StepRow';
import { useStepExercise } from '../steps/useStepExercise';
import { StepOptions } from './StepOptions';
import { StepTargets } from './StepTargets';
import { StepToolbar } from './StepToolbar';
import type { EditedStepProps } from './useStepsEditor';

/** A step's row, which expands to its fields. */
export function StepEditor({ step, editor }: EditedStepProps): ReactNode {
  const exercise = useStepExercise(step);
  const isExpanded = editor.expandedKey === step.key;
  return (
    <>
      <StepRow
        step={step}
        workoutType={editor.type}
        actionIcon={isExpanded ? ChevronUp : ChevronDown}
        onPress={() => editor.toggleStep(step)}
      >
        <ErrorMessage message={editor.getErrorMessage(step)} />
      </StepRow>
      {isExpanded && (
        <Column gap="md" style={styles.fields}>
          {exercise && (
            <StepTargets
              // Another exercise or kind has other columns.
              key={`${exercise.id}/${step.kind}`}
              step={step}
              exercise={exercise}
              onChange={(values) => editor.updateStep(step, values)}
            />
          )}
          <StepOptions step={step} editor={editor} />
          <TextField
            label="Step note"
            placeholder="Optional"
            returnKeyType="done"
            value={step.notes}
            onChangeText={(notes) => editor.updateStep(step, { notes })}
          />
          <StepToolbar step={step} editor={editor} />
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({ fields: { paddingTop: spacing.xs, paddingBottom: spacing.lg } });
