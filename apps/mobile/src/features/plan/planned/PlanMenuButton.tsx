import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactNode, useState } from 'react';

import { IconButton } from '../../../components/IconButton';
import { PlanActionsSheet } from './PlanActionsSheet';
import type { PlanActionOptions } from './usePlanActions';

interface PlanMenuButtonProps extends Omit<PlanActionOptions, 'onClose'> {
  variant?: 'filled' | 'plain';
}

export function PlanMenuButton({ variant, ...props }: PlanMenuButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        variant={variant}
        icon={Ellipsis}
        accessibilityLabel={`Options for ${props.plan.title}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PlanActionsSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
