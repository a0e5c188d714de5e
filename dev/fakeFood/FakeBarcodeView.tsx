import { Button } from '@workout-meal-log/mobile/src/components/Button';
import { Input } from '@workout-meal-log/mobile/src/components/form/TextField';
import { Column, Row } from '@workout-meal-log/mobile/src/components/Stack';
import { SurfaceContext } from '@workout-meal-log/mobile/src/components/SurfaceContext';
import type { BarcodeCameraProps } from '@workout-meal-log/mobile/src/services/FoodServices';
import { size, spacing } from '@workout-meal-log/mobile/src/theme/tokens';
import { useColors } from '@workout-meal-log/mobile/src/theme/useColors';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SAMPLE_BARCODES } from './fakeFoodLookup';

// The alternating bars and spaces of the yogurt's UPC-A symbol, in modules.
const BAR_WIDTHS = Array.from(
  '11132112221212214111132123111111111413121213311232111231111',
  Number,
);
const MODULE_WIDTH = 2;

const SAMPLES = [
  { label: 'Known', code: SAMPLE_BARCODES.yogurt },
  { label: 'Suspect', code: SAMPLE_BARCODES.suspectCereal },
  { label: 'Unknown', code: SAMPLE_BARCODES.unknown },
];

/** Scans a sample code, or a typed one when it is submitted. */
export function FakeBarcodeView({ onScan }: BarcodeCameraProps): ReactNode {
  const barStyle = { backgroundColor: useColors().textPrimary };
  const [text, setText] = useState('');

  function scanCode(code: string): void {
    setText(code);
    onScan?.({ text: code });
  }

  return (
    <SurfaceContext value>
      <Column flex={1} align="center" justify="center">
        <Row align="stretch" style={styles.bars}>
          {BAR_WIDTHS.map((width, index) => (
            <View
              key={index}
              style={[{ width: width * MODULE_WIDTH }, index % 2 === 0 && barStyle]}
            />
          ))}
        </Row>
        <Input
          aria-label="Barcode digits"
          placeholder="Type a code, then Enter"
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => scanCode(text)}
          readOnly={!onScan}
          style={styles.input}
        />
        {onScan && (
          <Row gap="sm" style={styles.samples}>
            {SAMPLES.map(({ label, code }) => (
              <Button
                key={code}
                variant="secondary"
                size="medium"
                label={label}
                accessibilityLabel={`Scan ${label.toLowerCase()} sample`}
                onPress={() => scanCode(code)}
              />
            ))}
          </Row>
        )}
      </Column>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  bars: { height: 76, marginTop: spacing.md },
  input: { width: 220, minHeight: size.minTouchTarget, textAlign: 'center' },
  samples: { position: 'absolute', bottom: spacing.lg },
});
