import {
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { z } from 'zod';

import { ApiError } from '../../http/errors';
import type { StoreSubscription, StoreVerifier } from '../../services/StoreServices';
import { AppStoreClient, type AppStoreCredentials } from './appStoreClient';
import { convertAppStoreState } from './appStoreSubscription';

// App Review and TestFlight buy in the sandbox. The library's other environments skip signature
// verification, so the environment is never taken from a payload.
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX] as const;

const notificationBodySchema = z.object({ signedPayload: z.string() });

export interface AppStoreConfig extends AppStoreCredentials {
  appId: number;
  rootCertificates: Buffer[];
  /** Asks the OCSP responders that the certificates name. */
  checksRevocation: boolean;
  apiUrls: Record<(typeof ENVIRONMENTS)[number], string>;
}

interface Connection {
  verifier: SignedDataVerifier;
  client: AppStoreClient;
}

function isInvalidDataError(error: unknown): boolean {
  return (
    error instanceof VerificationException &&
    error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
  );
}

/** Resolves to `null` when no environment accepts the signed data. */
async function decodeInAnyEnvironment<Payload>(
  connections: Connection[],
  decode: (verifier: SignedDataVerifier) => Promise<Payload>,
): Promise<{ payload: Payload; connection: Connection } | null> {
  for (const connection of connections) {
    try {
      return { payload: await decode(connection.verifier), connection };
    } catch (error) {
      if (!isInvalidDataError(error)) throw error;
    }
  }
  return null;
}

async function fetchCurrentState(
  { client, verifier }: Connection,
  originalTransactionId: string,
): Promise<StoreSubscription | null> {
  const item = await client.fetchStatus(originalTransactionId);
  if (!item?.signedTransactionInfo || !item.signedRenewalInfo) return null;
  return convertAppStoreState({
    status: z.enum(Status).parse(item.status),
    transaction: await verifier.verifyAndDecodeTransaction(item.signedTransactionInfo),
    renewalInfo: await verifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo),
  });
}

export function createAppStoreVerifier(config: AppStoreConfig): StoreVerifier {
  const { rootCertificates, checksRevocation, bundleId, appId, apiUrls } = config;
  const connections = ENVIRONMENTS.map((name) => ({
    verifier: new SignedDataVerifier(rootCertificates, checksRevocation, name, bundleId, appId),
    client: new AppStoreClient(config, name, apiUrls[name]),
  }));

  return {
    async fetchSubscription(signedTransaction) {
      const transaction = await decodeInAnyEnvironment(connections, (verifier) =>
        verifier.verifyAndDecodeTransaction(signedTransaction),
      );
      if (!transaction?.payload.originalTransactionId) return null;
      return fetchCurrentState(transaction.connection, transaction.payload.originalTransactionId);
    },

    async verifyNotification({ body }) {
      const { data } = notificationBodySchema.safeParse(body);
      if (!data) throw new ApiError('invalidRequest', 'signedPayload must be a string');
      const notification = await decodeInAnyEnvironment(connections, (verifier) =>
        verifier.verifyAndDecodeNotification(data.signedPayload),
      );
      if (!notification) {
        throw new ApiError('unauthorized', 'signedPayload is not signed by Apple for this app');
      }
      return notification.payload.data?.signedTransactionInfo ?? null;
    },
  };
}
