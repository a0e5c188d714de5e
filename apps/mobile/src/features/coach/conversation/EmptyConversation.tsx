import { canMessageCoach } from '@workout-meal-log/domain/subscriptions';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Moon from 'lucide-react-native/icons/moon';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { IconBadge } from '../../../components/IconBadge';
import { ListCard } from '../../../components/list/ListCard';
import { ListRow } from '../../../components/list/ListRow';
import { Skeleton } from '../../../components/Skeleton';
import { Column } from '../../../components/Stack';
import { useIsOnline } from '../../../services/useIsOnline';
import { spacing } from '../../../theme/tokens';
import { useEntitlements } from '../../subscriptions';
import type { ChatHistory } from '../useChatHistory';

const STARTER_PROMPTS = [
  { icon: CalendarDays, tone: 'training', text: 'Plan two runs and a strength day' },
  { icon: Utensils, tone: 'calories', text: 'Log two eggs and toast' },
  { icon: Moon, tone: 'sleep', text: 'Did sleep affect my last run?' },
] as const;

const INVITATION_TEXTS = {
  title: 'What can I help with?',
  message: 'Tell me what you ate or how you want to train. Nothing is saved until you accept it.',
};

const OFFER_TEXTS = {
  title: 'A coach that knows your log',
  message: 'It plans your week from one sentence and estimates a meal from a photo.',
};

function ConversationSkeleton(): ReactNode {
  return (
    <Column
      accessible
      role="progressbar"
      aria-label="Loading messages"
      gap="md"
      justify="flex-end"
      style={styles.content}
    >
      <Column align="flex-end">
        <Skeleton height={40} width="55%" />
      </Column>
      <Skeleton height={16} width="85%" />
      <Skeleton height={16} width="60%" />
      <Skeleton height={120} />
    </Column>
  );
}

interface EmptyConversationProps {
  history: ChatHistory;
  onSend: (text: string) => void;
}

export function EmptyConversation({ history, onSend }: EmptyConversationProps): ReactNode {
  const isLocked = !canMessageCoach(useEntitlements());
  const isOnline = useIsOnline();
  if (history.downloadStatus === 'loading') return <ConversationSkeleton />;

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {history.downloadStatus === 'failed' && (
        <Banner
          icon={CloudOff}
          title="Can’t load"
          message="earlier messages."
          action={{ label: 'Try again', onPress: history.retryDownload }}
        />
      )}
      <EmptyState icon={Sparkles} {...(isLocked ? OFFER_TEXTS : INVITATION_TEXTS)} />
      {isOnline && !isLocked && (
        <ListCard>
          {STARTER_PROMPTS.map(({ icon, tone, text }) => (
            <ListRow
              key={text}
              leading={<IconBadge icon={icon} tone={tone} />}
              title={text}
              trailing={
                <View style={styles.arrow}>
                  <Icon glyph={ArrowUpRight} size="small" color="textTertiary" />
                </View>
              }
              hasChevron={false}
              onPress={() => onSend(text)}
            />
          ))}
        </ListCard>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screenMargin, paddingBottom: spacing.xs },
  arrow: { paddingVertical: 14 },
});
