import type { PropsWithChildren, ReactNode } from 'react';

import { radius } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { useFontScale } from './largeText';
import { Column, Row } from './Stack';
import { Text } from './Text';

const MARKER_DIAMETER = 22;

interface NumberedStepProps extends PropsWithChildren {
  number: number;
  text: string;
}

export function NumberedStep({ number, text, children }: NumberedStepProps): ReactNode {
  const colors = useColors();
  const diameter = MARKER_DIAMETER * useFontScale('footnoteStrong');
  const markerShape = { width: diameter, height: diameter, borderRadius: radius.full };
  return (
    <Row gap="sm" align="flex-start">
      <Column
        align="center"
        justify="center"
        style={[markerShape, { backgroundColor: colors.control }]}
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
