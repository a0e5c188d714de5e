import { useNavigation } from '@react-navigation/native';
import {
  countRounds,
  groupLinkedSteps,
  type Step,
  type WorkoutTemplate,
} from '@workout-meal-log/domain/plans';
import type { WorkoutType } from '@workout-meal-log/domain/workouts';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CardHeader } from '../../../components/Card';
import { List } from '../../../components/list/ListCard';
import { useFormatter } from '../../../formatting/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { getGroupLabel } from '../describePlan';
import { StepRow } from './StepRow';

interface StepSection {
  isGroup: boolean;
  steps: Step[];
}

/** Each linked group is a section, and so is each run of single steps between groups. */
function splitIntoSections(steps: Step[]): StepSection[] {
  const sections: StepSection[] = [];
  for (const group of groupLinkedSteps(steps)) {
    const isGroup = group.length > 1;
    const lastSection = sections.at(-1);
    if (!isGroup && lastSection?.isGroup === false) lastSection.steps.push(...group);
    else sections.push({ isGroup, steps: group });
  }
  return sections;
}

function GuideStepRow(props: { step: Step; workoutType: WorkoutType }): ReactNode {
  const navigation = useNavigation();
  const { exerciseId } = props.step;
  if (exerciseId === null) return <StepRow {...props} />;
  return (
    <StepRow {...props} onPress={() => navigation.navigate('ExerciseGuide', { exerciseId })} />
  );
}

export function StepList({ template }: { template: WorkoutTemplate }): ReactNode {
  const { formatCount } = useFormatter();
  return splitIntoSections(template.steps).map(({ isGroup, steps }, sectionIndex) => (
    <Card key={sectionIndex} style={isGroup ? styles.groupCard : styles.card}>
      {isGroup && (
        <CardHeader
          icon={Repeat}
          tone="training"
          title={getGroupLabel(template.type)}
          detail={formatCount(countRounds(steps), 'round')}
        />
      )}
      <List>
        {steps.map((step, stepIndex) => (
          <GuideStepRow key={stepIndex} step={step} workoutType={template.type} />
        ))}
      </List>
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  groupCard: { paddingBottom: spacing.xs },
});
