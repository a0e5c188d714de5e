import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { IconButton } from '../../components/IconButton';
import { useServices } from '../../services/ServicesContext';
import { HealthStatusRow } from './HealthStatusRow';

export function HealthConnectionRow(): ReactNode {
  const navigation = useNavigation();
  const { healthStore } = useServices();
  return (
    <HealthStatusRow
      accessory={
        <IconButton
          variant="plain"
          icon={Info}
          color="textSecondary"
          accessibilityLabel={`${healthStore.name} details`}
          onPress={() => navigation.navigate('Health')}
        />
      }
    />
  );
}
