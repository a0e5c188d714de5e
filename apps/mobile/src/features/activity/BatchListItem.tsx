import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';
import { spacing } from '../../theme/tokens';
import type { BatchSummary } from './batchQueries';
import { ChangeRow } from './ChangeRow';
import { describeBatch } from './descriptions/describeBatch';
import { useDescriptionContext } from './useDescriptionContext';
import { isUndoOffered } from './useUndo';

interface BatchListItemProps {
  batch: BatchSummary;
  onUndo: () => void;
}

export function BatchListItem({ batch, onUndo }: BatchListItemProps): ReactNode {
  const navigation = useNavigation();
  const context = useDescriptionContext();
  const { mainChange, entryCount, remainingCount, isUndone } = batch;
  const description = describeBatch(batch, context);

  function showChanges(): void {
    navigation.navigate('ActivityBatch', { batchId: mainChange.batchId });
  }

  const rowProps = { change: mainChange, isUndone, onPress: showChanges };
  if (entryCount === 1) {
    return (
      <ChangeRow
        {...rowProps}
        description={description}
        onUndo={isUndoOffered(mainChange) ? onUndo : undefined}
      />
    );
  }
  return (
    <>
      <ChangeRow {...rowProps} description={{ ...description, icon: Layers }} />
      {remainingCount > 0 && (
        <Row gap="sm" style={styles.actions}>
          <Button
            variant="secondary"
            size="medium"
            label="Show changes"
            onPress={showChanges}
            style={styles.button}
          />
          <Button
            variant="secondary"
            size="medium"
            icon={Undo2}
            label={`Undo all ${context.formatNumber(remainingCount)}`}
            onPress={onUndo}
            style={styles.button}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap', paddingBottom: spacing.lg },
  button: { flexGrow: 1 },
});
