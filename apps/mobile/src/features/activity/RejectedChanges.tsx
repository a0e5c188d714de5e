import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../account/AccountContext';
import { useLogAction } from '../../account/useCommit';
import { useLogQuery } from '../../account/useLogQuery';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorMessage } from '../../components/ErrorMessage';
import { SectionHeader } from '../../components/SectionHeader';
import { Row } from '../../components/Stack';
import type { StoredChange } from '../../database/changeLog';
import { dismissRejectedChange, retryRejectedChange } from '../../database/undoChanges';
import { spacing } from '../../theme/tokens';
import { readRejectedChanges } from './changeQueries';
import { ChangeRow } from './ChangeRow';
import { describeChange } from './descriptions/describeChange';
import { DifferenceTable } from './DifferenceTable';
import { useDescriptionContext } from './useDescriptionContext';

// Further ones appear as these are resolved.
const MAX_SHOWN_COUNT = 10;

const REJECTION_MESSAGES = {
  invalid: 'The server did not accept these values.',
  staleUndo: 'This undo came too late: the entry was changed on another device.',
  rowExists: 'Another device added this entry first. Retry replaces it with these values.',
  rowDeleted: 'The entry was deleted on another device. Retry brings it back.',
};

function RejectedChangeCard({ change }: { change: StoredChange }): ReactNode {
  const { log } = useAccount();
  const runLogAction = useLogAction();
  const description = describeChange(change, useDescriptionContext());

  function resolveChange(resolve: typeof retryRejectedChange, message: string): void {
    runLogAction(() => {
      resolve(log, change);
      return { message };
    });
  }

  return (
    <Card style={styles.card}>
      <ChangeRow change={change} description={description} />
      <DifferenceTable operation={change.operation} differences={description.differences} />
      <ErrorMessage
        message={change.rejectionReason && REJECTION_MESSAGES[change.rejectionReason]}
      />
      <Row gap="sm" style={styles.actions}>
        <Button
          variant="secondary"
          size="medium"
          label="Dismiss"
          onPress={() => resolveChange(dismissRejectedChange, 'Change dismissed')}
          style={styles.button}
        />
        <Button
          size="medium"
          label="Retry"
          onPress={() => resolveChange(retryRejectedChange, 'Saved again')}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

/** The changes that this phone made and the server did not apply. */
export function RejectedChanges(): ReactNode {
  const rejectedChanges = useLogQuery({
    key: ['rejectedChanges'],
    dependsOn: ['changes'],
    read: (database) => readRejectedChanges(database, MAX_SHOWN_COUNT),
  });
  if (rejectedChanges.length === 0) return null;
  return (
    <>
      <SectionHeader title="Not applied" />
      {rejectedChanges.map((change) => (
        <RejectedChangeCard key={change.id} change={change} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0 },
  actions: { paddingTop: spacing.md },
  button: { flex: 1 },
});
