import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { radius } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { Row } from '../Stack';
import { useControlColor } from '../SurfaceContext';

interface StepperProps extends PropsWithChildren {
  /** Completes the button labels, as in "Increase duration". */
  valueName: string;
  onStep: (direction: 1 | -1) => void;
  canDecrease?: boolean;
  canIncrease?: boolean;
}

/** Minus and plus buttons around `children`, which show or edit the value. */
export function Stepper({
  valueName,
  onStep,
  canDecrease = true,
  canIncrease = true,
  children,
}: StepperProps): ReactNode {
  const { playHaptic } = useServices();
  const backgroundColor = useControlColor();

  function stepValue(direction: 1 | -1): void {
    playHaptic('selection');
    onStep(direction);
  }

  return (
    <Row style={[styles.stepper, { backgroundColor }]}>
      <IconButton
        variant="plain"
        icon={Minus}
        accessibilityLabel={`Decrease ${valueName}`}
        isDisabled={!canDecrease}
        onPress={() => stepValue(-1)}
      />
      <Row gap="xs" justify="center" style={styles.value}>
        {children}
      </Row>
      <IconButton
        variant="plain"
        icon={Plus}
        accessibilityLabel={`Increase ${valueName}`}
        isDisabled={!canIncrease}
        onPress={() => stepValue(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { borderRadius: radius.full },
  value: { flexGrow: 1, minWidth: 68 },
});
