import type { PlayerStep } from '@workout-meal-log/domain/player';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactNode, useState } from 'react';

import { Button } from '../../../components/Button';
import { MenuSheet } from '../../../components/sheet/MenuSheet';
import { useFormatter } from '../../../formatting/FormatterContext';
import { usePlayerDispatch } from '../hooks/usePlayerDispatch';

const REST_OPTIONS_SEC = [0, 30, 45, 60, 90, 120, 150, 180, 240, 300];

export function RestDurationButton({ step }: { step: PlayerStep }): ReactNode {
  const { formatStopwatch } = useFormatter();
  const dispatch = usePlayerDispatch();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function formatRest(restSec: number): string {
    return restSec === 0 ? 'Off' : formatStopwatch(restSec);
  }

  const menuItems = REST_OPTIONS_SEC.map((restSec) => ({
    label: formatRest(restSec),
    isSelected: restSec === step.restSec,
    onPress: () => dispatch({ type: 'editStep', stepId: step.id, changes: { restSec } }),
  }));

  return (
    <>
      <Button
        variant="secondary"
        size="medium"
        icon={Timer}
        label={formatRest(step.restSec)}
        accessibilityLabel={`Rest timer: ${formatRest(step.restSec)}`}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          title="Rest after each set"
          items={menuItems}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
