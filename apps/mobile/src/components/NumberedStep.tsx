import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Column, Row } from './Stack';
import { Text } from './Text';

const MARKER_SIZE = 22;

interface NumberedStepProps extends PropsWithChildren {
  number: number;
  text: string;
}

export function NumberedStep({ number, text, children }: NumberedStepProps): ReactNode {
  const colors = useColors();
  return (
    <Row gap="sm" align="flex-start">
      <Column
        align="center"
        justify="center"
        style={[styles.marker, { backgroundColor: colors.control }]}
      >
        <Text variant="footnoteStrong">{number}</Text>
      </Column>
      <Column flex={1} gap="sm">
        <Text color="textSecondary">{text}</Text>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  marker: { minWidth: MARKER_SIZE, minHeight: MARKER_SIZE, borderRadius: radius.full },
});
