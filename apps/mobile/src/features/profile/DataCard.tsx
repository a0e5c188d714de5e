import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import History from 'lucide-react-native/icons/history';
import Plug from 'lucide-react-native/icons/plug';
import Share from 'lucide-react-native/icons/share';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';

import { ListCard } from '../../components/list/ListCard';
import { useConnectedStoreName } from '../health';
import { SettingsRow } from './SettingsRow';

export function DataCard(): ReactNode {
  const navigation = useNavigation();
  const healthStoreName = useConnectedStoreName();

  return (
    <ListCard>
      <SettingsRow
        icon={Plug}
        title="Connections"
        value={healthStoreName ?? undefined}
        onPress={() => navigation.navigate('Connections')}
      />
      <SettingsRow
        icon={History}
        title="Activity log"
        onPress={() => navigation.navigate('ActivityLog')}
      />
      <SettingsRow
        icon={FileDown}
        title="Import history"
        onPress={() => navigation.navigate('Import')}
      />
      <SettingsRow
        icon={Share}
        title="Download all data"
        onPress={() => navigation.navigate('Export')}
      />
      <SettingsRow icon={Shield} title="Privacy" onPress={() => navigation.navigate('Privacy')} />
    </ListCard>
  );
}
