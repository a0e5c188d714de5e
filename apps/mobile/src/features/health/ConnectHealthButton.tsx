import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { useHealthAction } from './useHealthAction';
import { useHealthStatus, useHealthSync } from './useHealthSync';

/**
 * Connects the health store. Once it is connected, missing data means that access may be off, so
 * the button opens the screen that explains it.
 */
export function ConnectHealthButton({ variant }: { variant?: 'primary' | 'secondary' }): ReactNode {
  const navigation = useNavigation();
  const status = useHealthStatus();
  const connection = useHealthAction(useHealthSync().connect);
  if (status === 'unavailable') return null;

  return (
    <Button
      variant={variant}
      label={status === 'importing' ? 'Importing health data…' : 'Connect health data'}
      isBusy={connection.isPending}
      onPress={status === 'disconnected' ? connection.mutate : () => navigation.navigate('Health')}
    />
  );
}
