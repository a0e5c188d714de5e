import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { oauthClients } from '../../../database/tables/oauth';
import type { ServerServices } from '../../../services/ServerServices';
import { getMcpUrl, getRedirectHost } from '../addresses';
import type { AuthorizationServer } from '../authorizationServer';

const parametersSchema = z.object({
  client_id: z.string(),
  redirect_uri: z.string(),
  scope: z.string(),
  state: z.string().optional(),
});

export interface ConsentRequest {
  /** The signed authorization request. */
  query: string;
  clientName: string;
  redirectHost: string;
  scopes: string[];
  /** The client's redirect URI with the error `access_denied`. */
  cancelUrl: string;
}

function buildCancelUrl(parameters: z.infer<typeof parametersSchema>, issuer: string): string {
  const url = new URL(parameters.redirect_uri);
  url.searchParams.set('error', 'access_denied');
  url.searchParams.set('iss', issuer);
  if (parameters.state !== undefined) url.searchParams.set('state', parameters.state);
  return url.href;
}

/** Returns `null` when the query of `pageUrl` is edited or expired, or its client is deleted. */
export async function readConsentRequest(
  authorizationServer: AuthorizationServer,
  { config, database }: ServerServices,
  pageUrl: string,
): Promise<ConsentRequest | null> {
  const { searchParams } = new URL(pageUrl);
  const query = searchParams.toString();
  if (!(await authorizationServer.verifyConsentQuery(query))) return null;

  const parameters = parametersSchema.parse(Object.fromEntries(searchParams));
  const [client] = await database
    .select({ name: oauthClients.name })
    .from(oauthClients)
    .where(eq(oauthClients.clientId, parameters.client_id));
  if (!client) return null;

  return {
    query,
    clientName: client.name,
    redirectHost: getRedirectHost(parameters.redirect_uri),
    scopes: parameters.scope.split(' '),
    cancelUrl: buildCancelUrl(parameters, getMcpUrl(config).origin),
  };
}
