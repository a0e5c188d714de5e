import { useNavigation } from '@react-navigation/native';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { PhotoButton } from '../photos';
import { useEntitlements } from '../subscriptions';
import type { MealSlot } from './meals';

interface CameraButtonsProps {
  slot: MealSlot;
  size?: 'large' | 'medium';
  /** Set while Add food holds foods that are not logged yet. */
  hasPlate?: boolean;
}

/** The barcode and photo buttons. Without their tier they stay visible and open the paywall. */
export function CameraButtons({ slot, size, hasPlate }: CameraButtonsProps): ReactNode {
  const navigation = useNavigation();
  const { tier } = useEntitlements();

  function openScanner(): void {
    Keyboard.dismiss();
    if (tier === 'free') navigation.navigate('Paywall', { tier: 'connect' });
    else navigation.navigate('ScanBarcode', { slot, addsToPlate: hasPlate });
  }

  return (
    <>
      <IconButton
        size={size}
        icon={ScanBarcode}
        accessibilityLabel="Scan barcode"
        onPress={openScanner}
      />
      <PhotoButton
        size={size}
        onPick={(photoId) =>
          navigation.navigate('PlatePhoto', { photoId, slot, returnsToPlate: hasPlate })
        }
      />
    </>
  );
}
