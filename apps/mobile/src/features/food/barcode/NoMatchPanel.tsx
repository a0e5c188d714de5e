import type { PortionedFood } from '@workout-meal-log/domain/nutrition';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/tokens';
import { LabelSheet } from './LabelSheet';

interface NoMatchPanelProps {
  title: string;
  barcode: string | null;
  onSubmit: (food: PortionedFood) => void;
  onScanAgain: () => void;
}

/**
 * Opens manual entry at once. Closing it does not resume scanning, because the camera would read
 * the same code and open it again.
 */
export function NoMatchPanel({ onScanAgain, ...labelProps }: NoMatchPanelProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(true);
  if (isSheetOpen) {
    return <LabelSheet {...labelProps} initialFood={null} onCancel={() => setIsSheetOpen(false)} />;
  }
  return (
    <>
      <Text role="heading" variant="headline" align="center" style={styles.title}>
        {labelProps.title}
      </Text>
      <Button label="Enter manually" onPress={() => setIsSheetOpen(true)} />
      <Button variant="text" size="medium" label="Scan again" onPress={onScanAgain} />
    </>
  );
}

const styles = StyleSheet.create({ title: { paddingBottom: spacing.sm } });
