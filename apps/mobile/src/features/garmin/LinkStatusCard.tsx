import type { GarminLink } from '@workout-meal-log/domain/garmin';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { IconBadge } from '../../components/IconBadge';
import { ListCard } from '../../components/list/ListCard';
import { ListRow } from '../../components/list/ListRow';
import { useFormatter } from '../../formatting/FormatterContext';
import { useTimeAgo } from '../../formatting/useTimeAgo';
import { useIsOnline } from '../../services/useIsOnline';
import { describeLastSync, GARMIN_NAME } from './garminText';
import { useSyncAction } from './useGarminActions';

interface LinkStatusCardProps {
  link: GarminLink;
  canSync: boolean;
}

export function LinkStatusCard({ link, canSync }: LinkStatusCardProps): ReactNode {
  const { formatCount } = useFormatter();
  const isOnline = useIsOnline();
  const timeAgo = useTimeAgo(link.lastSyncedAt);
  const syncAction = useSyncAction();
  const canSend =
    link.consents.allowsSendingWorkouts && !link.missingPermissions.includes('WORKOUT_IMPORT');
  const hasSessions = link.scheduledWorkoutCount > 0;

  return (
    <ListCard>
      <ListRow
        title={link.deviceName ?? GARMIN_NAME}
        subtitle={describeLastSync(timeAgo)}
        leading={<IconBadge icon={Watch} />}
        trailing={
          canSync && (
            <Button
              variant="secondary"
              size="medium"
              label="Sync"
              isBusy={syncAction.isPending}
              isDisabled={!isOnline}
              onPress={syncAction.mutate}
            />
          )
        }
      />
      {canSend && (
        <ListRow
          title={
            hasSessions
              ? `${formatCount(link.scheduledWorkoutCount, 'session')} sent`
              : 'No sessions sent'
          }
          subtitle={
            hasSessions ? 'In your watch’s training calendar' : 'What you plan goes to your watch'
          }
          leading={<IconBadge icon={CalendarCheck} tone={hasSessions ? 'training' : 'neutral'} />}
        />
      )}
    </ListCard>
  );
}
