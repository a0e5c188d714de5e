import type { PortionedFood } from '@workout-meal-log/domain/nutrition';
import { normalizeBarcode } from '@workout-meal-log/food-catalog';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Skeleton } from '../../../components/Skeleton';
import { Column, Row } from '../../../components/Stack';
import type { BarcodeScan } from '../../../services/FoodServices';
import { spacing } from '../../../theme/tokens';
import { FoundFoodPanel, type ScanDestination } from './FoundFoodPanel';
import { LabelSheet } from './LabelSheet';
import { NoMatchPanel } from './NoMatchPanel';
import { useBarcodeMatch } from './useBarcodeMatch';

interface ScanResultProps {
  scan: BarcodeScan;
  destination: ScanDestination;
  onScanAgain: () => void;
}

export function ScanResult({ scan, destination, onScanAgain }: ScanResultProps): ReactNode {
  const barcode = normalizeBarcode(scan.text, scan.format);
  const storedMatch = useBarcodeMatch(barcode);
  const [enteredFood, setEnteredFood] = useState<PortionedFood | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  const match = enteredFood ? ({ status: 'own', food: enteredFood } as const) : storedMatch;

  function acceptLabel(food: PortionedFood): void {
    setEnteredFood(food);
    setIsEditing(false);
  }

  if (match.status === 'loading') {
    return (
      <Column
        accessible
        role="progressbar"
        aria-label="Looking up the barcode"
        gap="md"
        style={styles.skeletons}
      >
        <Skeleton height={14} width="40%" />
        <Skeleton height={24} width="70%" />
        <Skeleton height={54} />
      </Column>
    );
  }

  if (match.food === null) {
    const title = match.status === 'failed' ? 'The lookup failed' : 'No match found';
    return (
      <NoMatchPanel
        title={title}
        barcode={barcode}
        onSubmit={acceptLabel}
        onScanAgain={onScanAgain}
      />
    );
  }
  // The sheet replaces the panel, so the panel starts again from the edited serving.
  if (isEditing) {
    return (
      <LabelSheet
        title="Label values"
        barcode={barcode}
        initialFood={match.food}
        onSubmit={acceptLabel}
        onCancel={() => setIsEditing(false)}
      />
    );
  }
  return (
    <>
      <FoundFoodPanel match={match} destination={destination} />
      <Row justify="space-evenly" style={styles.actions}>
        <Button
          variant="text"
          size="medium"
          label="Edit values"
          onPress={() => setIsEditing(true)}
        />
        <Button variant="text" size="medium" label="Scan again" onPress={onScanAgain} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  skeletons: { padding: spacing.xs },
  actions: { flexWrap: 'wrap' },
});
