import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plug from 'lucide-react-native/icons/plug';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';

import { IconBadge } from '../../components/IconBadge';
import { ListCard } from '../../components/list/ListCard';
import { ListRow } from '../../components/list/ListRow';
import { NavigationBar } from '../../components/screen/NavigationBar';
import { Screen } from '../../components/screen/Screen';
import { useServices } from '../../services/ServicesContext';
import { SettingsRow } from './SettingsRow';

const PRIVACY_FACTS = [
  {
    icon: Smartphone,
    title: 'On this phone',
    text: 'Your whole log, so that it works offline. It stays here after you sign out, and is left out of your phone’s backups.',
  },
  {
    icon: Server,
    title: 'On our server',
    text: 'Your email address, your profile, your subscription and a copy of your log, including routes, synced health data and the history of every change.',
  },
  {
    icon: Sparkles,
    title: 'The coach',
    text: 'Our server keeps your messages and plate photos. An AI model that we host reads them with a summary of your log, and reads meal text that your phone does not recognise.',
  },
  {
    icon: KeyRound,
    title: 'Who can read it',
    text: 'You, on any phone that you sign in to, the people who run the server, and the services below if you connect them. No other user can.',
  },
  {
    icon: HeartPulse,
    title: 'Your health app',
    text: 'If you connect it, its workouts, sleep and weight join your log, and it gets the workouts, food and weigh-ins that you log.',
  },
  {
    icon: Watch,
    title: 'Garmin',
    text: 'If you link it, its activities join your log. You choose whether Garmin gets your planned workouts, and whether the coach and assistants can read Garmin data.',
  },
  {
    icon: Plug,
    title: 'Your assistant',
    text: 'If you link one, it can read and change your log until you revoke it. Its provider receives what it reads.',
  },
  {
    icon: Trash,
    title: 'Your copy, and deletion',
    text: 'Download all data gives you a copy of everything. Delete account erases it from our server and your signed-in phones. Entries already shared with your health app, Garmin or an assistant stay there.',
  },
  {
    icon: EyeOff,
    title: 'No ads, no tracking',
    text: 'The app contains no advertising, analytics or crash reporting.',
  },
];

export function PrivacyScreen(): ReactNode {
  const { config, openUrl } = useServices();
  return (
    <Screen header={<NavigationBar title="Privacy" />}>
      <ListCard>
        {PRIVACY_FACTS.map(({ icon, title, text }) => (
          <ListRow key={title} leading={<IconBadge icon={icon} />} title={title} subtitle={text} />
        ))}
      </ListCard>
      <ListCard>
        <SettingsRow
          icon={FileText}
          title="Privacy Policy"
          onPress={() => openUrl(config.privacyPolicyUrl)}
        />
        <SettingsRow icon={FileText} title="Terms" onPress={() => openUrl(config.termsUrl)} />
      </ListCard>
    </Screen>
  );
}
