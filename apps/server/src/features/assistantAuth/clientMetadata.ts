import { nameSchema, textSchema } from '@workout-meal-log/domain/fields';
import { z } from 'zod';

export const CLIENT_AUTH_METHODS = ['none', 'client_secret_basic', 'client_secret_post'];

const MAX_REDIRECT_URI_COUNT = 10;

/**
 * The fields of a registration (RFC 7591) that are kept. The others are dropped, so the server
 * stores no URL to fetch, and an unknown `scope` does not fail the registration.
 */
export const clientMetadataSchema = z.object({
  client_name: nameSchema.default('Unnamed assistant'),
  redirect_uris: z.array(textSchema).min(1).max(MAX_REDIRECT_URI_COUNT),
  token_endpoint_auth_method: z.enum(CLIENT_AUTH_METHODS).optional(),
  grant_types: z.array(z.string()).default(['authorization_code', 'refresh_token']),
});
