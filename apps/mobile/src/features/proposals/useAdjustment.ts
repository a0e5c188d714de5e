import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { adjustmentResponseSchema, type ChatMessage } from '@workout-meal-log/domain/coach';
import type { Workout } from '@workout-meal-log/domain/workouts';

import { useAccount } from '../../account/AccountContext';
import { useIsOnline } from '../../services/useIsOnline';
import { useEntitlements } from '../subscriptions';

interface Adjustment {
  /** `false` below the coach tier, and for a workout that had no plan. */
  isEligible: boolean;
  query: UseQueryResult<ChatMessage | null>;
}

/** Requests the coach's review of `workout`. The server adds it to the chat once. */
export function useAdjustment(workout: Workout | undefined): Adjustment {
  const { api, sync } = useAccount();
  const { tier } = useEntitlements();
  const isOnline = useIsOnline();
  const workoutId = workout?.id;
  const isEligible = tier === 'coach' && Boolean(workout?.plannedId);

  const query = useQuery({
    queryKey: ['adjustment', workoutId],
    async queryFn() {
      await sync.requestSync();
      const { message } = await api.request(
        'POST /api/coach/adjustments',
        adjustmentResponseSchema,
        { workoutId },
      );
      return message;
    },
    enabled: isEligible && isOnline,
    staleTime: Infinity,
    retry: false,
  });
  return { isEligible, query };
}
