import { countRounds, MAX_SET_COUNT } from '@workout-meal-log/domain/plans';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CardHeader } from '../../../components/Card';
import { AdaptiveRow, Column } from '../../../components/Stack';
import { useFormatter } from '../../../formatting/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { getGroupLabel } from '../describePlan';
import { NumberStepper } from './NumberStepper';
import { StepEditor } from './StepEditor';
import type { KeyedStep } from './templateForm';
import type { StepsEditor } from './useStepsEditor';

const ROUND_COUNT_RANGE = { min: 1, max: MAX_SET_COUNT };

interface StepGroupCardProps {
  group: KeyedStep[];
  editor: StepsEditor;
}

/** One step, or linked steps below the number of their rounds. */
export function StepGroupCard({ group, editor }: StepGroupCardProps): ReactNode {
  const { formatCount } = useFormatter();
  const roundCount = countRounds(group);
  return (
    <Card style={styles.card}>
      {group.length > 1 && (
        <AdaptiveRow gap="sm" style={styles.header}>
          <Column flex={1}>
            <CardHeader icon={Repeat} tone="training" title={getGroupLabel(editor.type)} />
          </Column>
          <NumberStepper
            valueName="rounds"
            value={roundCount}
            valueText={formatCount(roundCount, 'round')}
            increment={1}
            range={ROUND_COUNT_RANGE}
            onChange={(count) => editor.setRounds(group, count)}
          />
        </AdaptiveRow>
      )}
      {group.map((step) => (
        <StepEditor key={step.key} step={step} editor={editor} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xxs },
  header: { paddingTop: spacing.md },
});
