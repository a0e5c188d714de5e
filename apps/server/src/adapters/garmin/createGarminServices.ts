import { z } from 'zod';

import type { GarminServices } from '../../services/GarminServices';
import { requireVariablesTogether } from '../variableGroup';
import { createGarminClient } from './garminClient';

const credentialsSchema = z.object({
  GARMIN_CLIENT_ID: z.string().min(1),
  GARMIN_CLIENT_SECRET: z.string().min(1),
  GARMIN_WEBHOOK_SECRET: z
    .string()
    .regex(/^[\w-]{32,}$/, 'Expected 32 or more URL-safe characters'),
});

/** Garmin is optional, but one of its credentials requires the others. */
export const garminEnvironmentSchema = z
  .object({
    ...credentialsSchema.partial().shape,
    GARMIN_AUTHORIZATION_URL: z.url().default('https://connect.garmin.com/oauth2Confirm'),
    GARMIN_TOKEN_URL: z.url().default('https://diauth.garmin.com/di-oauth2-service/oauth/token'),
    GARMIN_API_URL: z.url().default('https://apis.garmin.com'),
  })
  .superRefine(requireVariablesTogether(credentialsSchema));

interface GarminEnvironment extends z.infer<typeof garminEnvironmentSchema> {
  PUBLIC_URL: string;
}

export function createGarminServices(environment: GarminEnvironment): GarminServices {
  const { data: credentials } = credentialsSchema.safeParse(environment);
  if (!credentials) return { garmin: null };
  return {
    garmin: createGarminClient({
      clientId: credentials.GARMIN_CLIENT_ID,
      clientSecret: credentials.GARMIN_CLIENT_SECRET,
      webhookSecret: credentials.GARMIN_WEBHOOK_SECRET,
      publicUrl: environment.PUBLIC_URL,
      authorizationUrl: environment.GARMIN_AUTHORIZATION_URL,
      tokenUrl: environment.GARMIN_TOKEN_URL,
      apiUrl: environment.GARMIN_API_URL,
    }),
  };
}
