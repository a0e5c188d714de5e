import { useQuery } from '@tanstack/react-query';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { Image, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useAccount } from '../../account/AccountContext';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Stack';
import { useIsOnline } from '../../services/useIsOnline';
import { radius } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { loadPhoto } from './photoTransfer';

interface PhotoProps {
  photoId: string;
  /** Must give the photo a size. */
  style: StyleProp<ViewStyle>;
}

export function Photo({ photoId, style }: PhotoProps): ReactNode {
  const account = useAccount();
  const colors = useColors();
  const isOnline = useIsOnline();
  const { data: uri, isError } = useQuery({
    queryKey: ['photo', photoId],
    queryFn: async () => `data:image/jpeg;base64,${await loadPhoto(account, photoId)}`,
    // A local copy loads offline. A failed download starts again on reconnect.
    enabled: (query) => isOnline || query.state.status !== 'error',
    staleTime: Infinity,
    networkMode: 'always',
    retry: false,
  });

  return (
    <Column
      accessible
      role="img"
      aria-label={isError ? 'Photo not available' : 'Photo of your plate'}
      align="center"
      justify="center"
      style={[styles.frame, { backgroundColor: colors.control }, style]}
    >
      {uri !== undefined && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
      {isError && <Icon glyph={ImageOff} size="large" color="textSecondary" />}
    </Column>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radius.card, overflow: 'hidden' } });
