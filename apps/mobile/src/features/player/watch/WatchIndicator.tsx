import Heart from 'lucide-react-native/icons/heart';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useAccount } from '../../../account/AccountContext';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useNowMs } from '../../../services/useNowMs';
import { getWatchActivityStore } from './watchActivityStore';

// The watch measures about every 5 s, so an older value means that it is out of range.
const MAX_HEART_RATE_AGE_MS = 20_000;

function useLiveBpm(workoutId: string): number | null {
  const { heartRate } = useStore(getWatchActivityStore(useAccount().log.database));
  const nowMs = useNowMs();
  if (heartRate?.workoutId !== workoutId) return null;
  return nowMs - heartRate.receivedAtMs > MAX_HEART_RATE_AGE_MS ? null : heartRate.bpm;
}

/** Shows that the Apple Watch is recording, with its heart rate while that is current. */
export function WatchIndicator({ workoutId }: { workoutId: string }): ReactNode {
  const bpm = useLiveBpm(workoutId);
  const label = bpm === null ? 'Apple Watch is recording' : `Heart rate: ${bpm} beats per minute`;
  return (
    <Row accessible role="img" aria-label={label} gap="xs">
      <Icon glyph={Watch} size="tiny" color="textSecondary" />
      {bpm !== null && (
        <>
          <Icon glyph={Heart} size="tiny" color="heartRate" isFilled />
          <Text variant="footnoteStrong" color="heartRateText" style={styles.bpm}>
            {bpm}
          </Text>
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ bpm: { fontVariant: ['tabular-nums'] } });
