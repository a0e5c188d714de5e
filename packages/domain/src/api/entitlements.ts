import { z } from 'zod';

export const TIERS = ['free', 'connect', 'coach'] as const;

export const entitlementsResponseSchema = z.object({ tier: z.enum(TIERS) });

export type Tier = (typeof TIERS)[number];
export type EntitlementsResponse = z.infer<typeof entitlementsResponseSchema>;
