import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { useEntitlements } from '../subscriptions';
import { PhotoSourceSheet } from './PhotoSourceSheet';

interface PhotoButtonProps {
  size?: 'large' | 'medium';
  isDisabled?: boolean;
  onPick: (photoId: string) => void;
}

/** Opens the paywall below the coach tier. */
export function PhotoButton({ size, isDisabled, onPick }: PhotoButtonProps): ReactNode {
  const navigation = useNavigation();
  const { tier } = useEntitlements();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function requestPhoto(): void {
    Keyboard.dismiss();
    if (tier === 'coach') setIsSheetOpen(true);
    else navigation.navigate('Paywall');
  }

  return (
    <>
      <IconButton
        size={size}
        icon={Camera}
        accessibilityLabel="Photograph your plate"
        isDisabled={isDisabled}
        onPress={requestPhoto}
      />
      {isSheetOpen && <PhotoSourceSheet onPick={onPick} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
