import type { CoachCard } from '@workout-meal-log/domain/coach';
import { debounce } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorMessage } from '../../components/ErrorMessage';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { useProposal } from './useProposal';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Accept and Undo replace each other, so the second tap of a double tap would revert the first. */
function createDoubleTapFilter(): (action: () => void) => void {
  return debounce((action: () => void) => action(), DOUBLE_TAP_INTERVAL_MS, { edges: ['leading'] });
}

interface ProposalCardProps extends PropsWithChildren {
  card: CoachCard;
  /** Shown once the card is accepted, such as `Added to your log`. */
  confirmation: string;
  onChange?: () => void;
}

export function ProposalCard({
  card,
  confirmation,
  onChange,
  children,
}: ProposalCardProps): ReactNode {
  const { playHaptic } = useServices();
  const { status, acceptCard, undoCard, commitError } = useProposal(card);
  const [runOnFirstTap] = useState(createDoubleTapFilter);
  const resultStyle = [styles.result, { borderColor: useColors().separator }];

  function acceptWithHaptic(): void {
    if (acceptCard()) playHaptic('success');
  }

  return (
    <Card style={styles.card}>
      {children}
      <ErrorMessage message={commitError} />
      {status === 'proposed' && (
        <Row gap="sm" style={styles.actions}>
          {onChange && (
            <Button
              variant="secondary"
              size="medium"
              label="Change"
              onPress={onChange}
              style={styles.changeButton}
            />
          )}
          <Button
            size="medium"
            icon={Check}
            label="Accept"
            onPress={() => runOnFirstTap(acceptWithHaptic)}
            style={styles.acceptButton}
          />
        </Row>
      )}
      {status === 'accepted' && (
        <Row gap="sm" aria-live="polite" style={resultStyle}>
          <Icon glyph={CircleCheck} />
          <Text variant="bodyStrong" style={styles.resultText}>
            {confirmation}
          </Text>
          <Button
            variant="secondary"
            size="medium"
            icon={Undo2}
            label="Undo"
            onPress={() => runOnFirstTap(undoCard)}
          />
        </Row>
      )}
      {status === 'outdated' && (
        <Row gap="sm" style={resultStyle}>
          <Icon glyph={Info} color="textSecondary" />
          <Text color="textSecondary" style={styles.resultText}>
            Not applied. Your plan has changed since.
          </Text>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.md },
  actions: { flexWrap: 'wrap', paddingBottom: spacing.xs },
  changeButton: { flexGrow: 1 },
  acceptButton: { flexGrow: 2 },
  result: { borderTopWidth: 1, paddingTop: spacing.md },
  resultText: { flex: 1 },
});
