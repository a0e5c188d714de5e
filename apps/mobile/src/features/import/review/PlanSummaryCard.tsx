import { compact } from 'es-toolkit';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Info from 'lucide-react-native/icons/info';
import Replace from 'lucide-react-native/icons/replace';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Metric } from '../../../components/Metric';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatDateRange } from '../../../formatting/formatDateRange';
import { type Formatter, useFormatter } from '../../../formatting/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { formatEntryCount } from '../formatEntryCount';
import type { ImportPlan } from '../importPlan';
import { PlanNote } from './PlanNote';
import { ProblemsModal } from './ProblemsModal';

function describeProblems(plan: ImportPlan, { formatCount }: Formatter): string {
  const skippedText = `${formatCount(plan.unreadableRowCount, 'row')} can’t be read and will be skipped.`;
  const incompleteText = `${formatCount(plan.incompleteRowCount, 'row')} will be imported with a value missing.`;
  if (plan.incompleteRowCount === 0) return skippedText;
  return plan.unreadableRowCount === 0 ? incompleteText : `${skippedText} ${incompleteText}`;
}

/** Says which of the counted entries change one that the log already has. */
function listUpdateTexts({ drafts }: ImportPlan, { formatCount }: Formatter): string[] {
  const updates = drafts.filter(({ operation }) => operation === 'update');
  const nightCount = updates.filter(({ entity }) => entity === 'sleepNight').length;
  const workoutCount = updates.filter(({ entity }) => entity === 'workout').length;
  return compact([
    nightCount > 0 &&
      `This replaces ${formatCount(nightCount, 'shorter or less detailed night')} from an earlier import.`,
    workoutCount > 0 &&
      `This adds the sets to ${formatCount(workoutCount, 'workout')} already in your log.`,
  ]);
}

function Headline({ plan }: { plan: ImportPlan }): ReactNode {
  const formatter = useFormatter();
  const { summary, drafts, loggedCount } = plan;
  if (drafts.length === 0) {
    return (
      <Column gap="xs" style={styles.headline}>
        <Text role="heading" variant="title">
          {loggedCount > 0 ? 'Nothing new to import' : 'Nothing to import'}
        </Text>
        <Text color="textSecondary">
          {loggedCount > 0
            ? 'Export again later to add what you have logged since.'
            : 'No row holds an entry that can be read. Check the columns, or choose another file.'}
        </Text>
      </Column>
    );
  }
  return (
    <Row align="baseline" justify="space-between" style={[styles.headline, styles.count]}>
      <Metric variant="metricMedium">{`${formatEntryCount(summary, formatter)} ready`}</Metric>
      {summary.dateRange && (
        <Text variant="footnote" color="textSecondary">
          {formatDateRange(summary.dateRange, formatter)}
        </Text>
      )}
    </Row>
  );
}

export function PlanSummaryCard({ plan }: { plan: ImportPlan }): ReactNode {
  const formatter = useFormatter();
  const { formatCount } = formatter;
  const { summary, loggedCount, problems, ignoredRows } = plan;
  const [isShowingProblems, setIsShowingProblems] = useState(false);

  return (
    <Card style={styles.card}>
      <Headline plan={plan} />
      {summary.setCount > 0 && (
        <PlanNote icon={Dumbbell} text={`${formatCount(summary.setCount, 'set')} in total.`} />
      )}
      {loggedCount > 0 && (
        <PlanNote
          icon={CheckCheck}
          text={`${formatCount(loggedCount, 'entry is', 'entries are')} already in your log.`}
        />
      )}
      {listUpdateTexts(plan, formatter).map((text) => (
        <PlanNote key={text} icon={Replace} text={text} />
      ))}
      {problems.length > 0 && (
        <PlanNote
          icon={CircleAlert}
          iconColor="danger"
          text={describeProblems(plan, formatter)}
          onPress={() => setIsShowingProblems(true)}
        />
      )}
      {ignoredRows.map(({ reason, rowCount }) => (
        <PlanNote
          key={reason}
          icon={Info}
          text={`${reason}: ${formatCount(rowCount, 'row')} left out.`}
        />
      ))}
      {isShowingProblems && (
        <ProblemsModal plan={plan} onClose={() => setIsShowingProblems(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  headline: { paddingVertical: spacing.md },
  count: { flexWrap: 'wrap', columnGap: spacing.sm },
});
