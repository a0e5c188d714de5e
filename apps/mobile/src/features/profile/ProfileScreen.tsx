import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../account/AccountContext';
import { useSignOut } from '../../account/useSignOut';
import { useSyncStatus } from '../../account/useSyncStatus';
import { CompactText } from '../../components/largeText';
import { ListCard } from '../../components/list/ListCard';
import { NavigationBar } from '../../components/screen/NavigationBar';
import { Screen } from '../../components/screen/Screen';
import { SectionFootnote } from '../../components/SectionHeader';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormatter } from '../../formatting/FormatterContext';
import { spacing } from '../../theme/tokens';
import { TierCard } from '../subscriptions';
import { Avatar } from './Avatar';
import { DataCard } from './DataCard';
import { PreferencesCard } from './PreferencesCard';
import { SettingsRow } from './SettingsRow';

const SIGN_IN_METHOD_LABELS = { email: 'Signed in with email', apple: 'Signed in with Apple' };

function AccountSummary(): ReactNode {
  const { email, signInMethod } = useAccount().session;
  return (
    <Row gap="lg" style={styles.account}>
      <Avatar isLarge />
      <Column flex={1}>
        {/* An email address has no spaces to wrap at. */}
        <CompactText>
          <Text variant="headline">{email ?? 'Your account'}</Text>
          <Text variant="footnote" color="textSecondary">
            {SIGN_IN_METHOD_LABELS[signInMethod]}
          </Text>
        </CompactText>
      </Column>
    </Row>
  );
}

export function ProfileScreen(): ReactNode {
  const navigation = useNavigation();
  const signOut = useSignOut();
  const { formatCount } = useFormatter();
  const { pendingCount, problem } = useSyncStatus();

  return (
    <Screen header={<NavigationBar title="Profile" />}>
      <AccountSummary />
      <TierCard />
      <PreferencesCard />
      <DataCard />
      <ListCard>
        <SettingsRow icon={LogOut} title="Sign out" hasChevron={false} onPress={signOut} />
        <SettingsRow
          icon={Trash}
          title="Delete account"
          titleColor="danger"
          hasChevron={false}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
      {problem !== null && pendingCount > 0 && (
        <SectionFootnote>
          {formatCount(pendingCount, 'change')} not synced yet. If you sign out, this phone keeps
          your log until you sign in again.
        </SectionFootnote>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  account: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
});
