import CameraOff from 'lucide-react-native/icons/camera-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { NavigationBar } from '../../../components/screen/NavigationBar';
import { Screen } from '../../../components/screen/Screen';
import { useServices } from '../../../services/ServicesContext';
import type { MealSlot } from '../meals';
import { TypeInsteadButton } from './TypeInsteadButton';

const EXPLANATIONS = {
  offline: {
    icon: CloudOff,
    title: 'Needs connection',
    message: 'Scanning is back when you’re online. Search and sentences work offline.',
  },
  denied: {
    icon: CameraOff,
    title: 'Camera access is off',
    message: 'Allow it in Settings to scan the barcodes on your food.',
  },
  failed: {
    icon: CameraOff,
    title: 'The camera didn’t start',
    message: 'Close other apps that use it, then open the scanner again.',
  },
};

interface ScannerUnavailableProps {
  reason: keyof typeof EXPLANATIONS;
  slot: MealSlot;
}

export function ScannerUnavailable({ reason, slot }: ScannerUnavailableProps): ReactNode {
  const { openSettings } = useServices();
  return (
    <Screen
      header={<NavigationBar title="Scan barcode" dismissIcon="close" />}
      footer={
        <>
          {reason === 'denied' && <Button label="Open Settings" onPress={openSettings} />}
          <TypeInsteadButton slot={slot} />
        </>
      }
    >
      <EmptyState {...EXPLANATIONS[reason]} />
    </Screen>
  );
}
