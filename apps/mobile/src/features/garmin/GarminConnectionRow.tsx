import { useNavigation } from '@react-navigation/native';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/list/ListRow';
import { Text } from '../../components/Text';
import { useTimeAgo } from '../../formatting/useTimeAgo';
import { describeLastSync, GARMIN_NAME, listProblems } from './garminText';
import { useGarminStatus } from './useGarminStatus';

export function GarminConnectionRow(): ReactNode {
  const navigation = useNavigation();
  const { isConfigured, link } = useGarminStatus();
  const timeAgo = useTimeAgo(link?.lastSyncedAt ?? null);

  function openScreen(): void {
    navigation.navigate('Garmin');
  }

  if (!link) {
    return (
      <ListRow
        title={GARMIN_NAME}
        subtitle={isConfigured ? 'Send sessions to your watch' : 'Not set up on this server'}
        leading={<IconBadge icon={Watch} />}
        trailing={
          isConfigured && (
            <Button
              variant="secondary"
              size="medium"
              label="Link"
              accessibilityLabel={`Link ${GARMIN_NAME}`}
              onPress={openScreen}
            />
          )
        }
      />
    );
  }

  const [problem] = listProblems(link);
  return (
    <ListRow
      title={GARMIN_NAME}
      leading={<IconBadge icon={Watch} tone={problem?.needsAction ? 'danger' : 'neutral'} />}
      onPress={openScreen}
    >
      <Text variant="footnote" color={problem?.needsAction ? 'danger' : 'textSecondary'}>
        {problem?.title ?? describeLastSync(timeAgo)}
      </Text>
    </ListRow>
  );
}
