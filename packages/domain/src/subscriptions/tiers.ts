import { type EntitlementsResponse, type Tier, TIERS } from '../api';

/** For the lifetime of an account on the free tier. */
export const TRIAL_MESSAGE_LIMIT = 10;
/** On the coach tier. */
export const DAILY_COACH_MESSAGE_LIMIT = 200;
/** Below the coach tier. */
export const DAILY_MEAL_PARSE_LIMIT = 20;

type TrialUsage = Pick<EntitlementsResponse, 'tier' | 'trialMessagesUsed'>;

export function includesTier(tier: Tier, requiredTier: Tier): boolean {
  return TIERS.indexOf(tier) >= TIERS.indexOf(requiredTier);
}

/** Only the free tier has trial messages. */
export function countTrialMessagesLeft({ tier, trialMessagesUsed }: TrialUsage): number {
  return tier === 'free' ? Math.max(0, TRIAL_MESSAGE_LIMIT - trialMessagesUsed) : 0;
}

export function canMessageCoach(usage: TrialUsage): boolean {
  return usage.tier === 'coach' || countTrialMessagesLeft(usage) > 0;
}
