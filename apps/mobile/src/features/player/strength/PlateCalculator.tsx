import {
  BARBELL_EQUIPMENT,
  computeBarbellLoad,
  type PlayerSet,
} from '@workout-meal-log/domain/player';
import { toDisplayValue, toStoredValue } from '@workout-meal-log/domain/units';
import Calculator from 'lucide-react-native/icons/calculator';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useProfile } from '../../../account/useProfile';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/form/Chip';
import { IconButton } from '../../../components/IconButton';
import { CompactText } from '../../../components/largeText';
import { Metric } from '../../../components/Metric';
import { ModalSheet } from '../../../components/sheet/ModalSheet';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { usePlayerDispatch } from '../hooks/usePlayerDispatch';
import { BarbellDiagram } from './BarbellDiagram';

function PlateCalculator({ set, onClose }: { set: PlayerSet; onClose: () => void }): ReactNode {
  const { units, formatWeight } = useFormatter();
  const dispatch = usePlayerDispatch();
  const { barWeights, plateWeights } = BARBELL_EQUIPMENT[useProfile().units];
  const [barWeight, setBarWeight] = useState(barWeights[0]);

  const targetKg = set.weightKg ?? 0;
  const load = computeBarbellLoad(toDisplayValue(targetKg, units.weight), barWeight, plateWeights);
  const loadedKg = toStoredValue(load.totalWeight, units.weight);
  const isExact = formatWeight(loadedKg) === formatWeight(targetKg);
  const caption = load.platesPerSide.length > 0 ? 'Plates on each side' : 'The empty bar';

  function applyLoadedWeight(): void {
    dispatch({ type: 'editSet', setId: set.id, changes: { weightKg: loadedKg } });
    onClose();
  }

  const footer = isExact ? (
    <Button label="Done" onPress={onClose} />
  ) : (
    <Button label={`Use ${formatWeight(loadedKg)}`} onPress={applyLoadedWeight} />
  );

  return (
    <ModalSheet title="Plate calculator" onClose={onClose} footer={footer}>
      <Column align="center">
        <Metric variant="metricLarge">{formatWeight(loadedKg)}</Metric>
        <Text color="textSecondary" align="center">
          {isExact || targetKg === 0 ? caption : `${caption}, closest to ${formatWeight(targetKg)}`}
        </Text>
      </Column>
      <BarbellDiagram plates={load.platesPerSide} maxPlateWeight={Math.max(...plateWeights)} />
      <Column gap="sm">
        <Text variant="footnoteStrong" color="textSecondary" style={styles.label}>
          Bar
        </Text>
        <Row role="radiogroup" aria-label="Bar" gap="sm">
          <CompactText>
            {barWeights.map((weight) => (
              <Chip
                key={weight}
                label={weight === 0 ? 'None' : formatWeight(toStoredValue(weight, units.weight))}
                isSelected={weight === barWeight}
                onPress={() => setBarWeight(weight)}
                style={styles.chip}
              />
            ))}
          </CompactText>
        </Row>
      </Column>
    </ModalSheet>
  );
}

export function PlateCalculatorButton({ set }: { set: PlayerSet }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Calculator}
        accessibilityLabel="Plate calculator"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <PlateCalculator set={set} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ label: { paddingHorizontal: spacing.xs }, chip: { flex: 1 } });
