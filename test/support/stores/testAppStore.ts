import { generateKeyPairSync } from 'node:crypto';

import {
  AutoRenewStatus,
  Environment,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  Status,
} from '@apple/app-store-server-library';
import { DEV_BUNDLE_ID } from '@workout-meal-log/dev/devAppConfig';
import { startLoopbackServer } from '@workout-meal-log/dev/server/startLoopbackServer';
import type { AppStoreConfig } from '@workout-meal-log/server/src/adapters/store/appStoreVerifier';
import { Hono } from 'hono';
import { jwtVerify } from 'jose';

import { type CertificateChain, generateCertificateChain } from './certificateChain';
import { FUTURE_EXPIRY } from './storeDates';

const APP_ID = 1234;

export interface AppleSubscription {
  id: string;
  environment?: Environment;
  status?: Status;
  transaction?: JWSTransactionDecodedPayload;
  renewalInfo?: JWSRenewalInfoDecodedPayload;
  /** Makes the status endpoint fail for this subscription. */
  hasOutage?: boolean;
}

export interface TestAppStore {
  config: AppStoreConfig;
  chain: CertificateChain;
  /** Sets what the status endpoint reports. */
  setSubscription: (subscription: AppleSubscription) => void;
  stop: () => Promise<void>;
}

export function signTransaction(
  chain: CertificateChain,
  { id, environment = Environment.PRODUCTION, transaction }: AppleSubscription,
): Promise<string> {
  return chain.signPayload({
    originalTransactionId: id,
    bundleId: DEV_BUNDLE_ID,
    environment,
    productId: 'coach_monthly',
    expiresDate: Date.parse(FUTURE_EXPIRY),
    ...transaction,
  });
}

async function signStatus(
  chain: CertificateChain,
  subscription: AppleSubscription,
): Promise<object> {
  const { environment = Environment.PRODUCTION, status = Status.ACTIVE } = subscription;
  return {
    status,
    signedTransactionInfo: await signTransaction(chain, subscription),
    signedRenewalInfo: await chain.signPayload({
      environment,
      autoRenewStatus: AutoRenewStatus.ON,
      autoRenewProductId: 'coach_monthly',
      ...subscription.renewalInfo,
    }),
  };
}

export async function signNotification(
  chain: CertificateChain,
  notificationType: string,
  subscription?: AppleSubscription,
): Promise<string> {
  const environment = subscription?.environment ?? Environment.PRODUCTION;
  const status = subscription && (await signStatus(chain, subscription));
  const appAppleId = environment === Environment.PRODUCTION ? APP_ID : undefined;
  return chain.signPayload({
    notificationType,
    data: { bundleId: DEV_BUNDLE_ID, appAppleId, environment, ...status },
  });
}

/** Serves the subscription status endpoint of the App Store Server API on loopback. */
export async function startTestAppStore(): Promise<TestAppStore> {
  const chain = generateCertificateChain();
  const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const subscriptions = new Map<string, AppleSubscription>();

  const app = new Hono();
  app.get('/:environment/inApps/v1/subscriptions/:id', async (context) => {
    const token = String(context.req.header('Authorization')).replace('Bearer ', '');
    await jwtVerify(token, apiKey.publicKey, { audience: 'appstoreconnect-v1' });
    const { environment, id } = context.req.param();
    const subscription = subscriptions.get(`${environment}/${id}`);
    if (!subscription) return context.json({ errorCode: 4_040_010 }, 404);
    if (subscription.hasOutage) return context.json({ errorCode: 5_000_001 }, 500);
    const item = { originalTransactionId: id, ...(await signStatus(chain, subscription)) };
    return context.json({ data: [{ lastTransactions: [item] }] });
  });
  const { url, stop } = await startLoopbackServer(app);

  return {
    chain,
    config: {
      bundleId: DEV_BUNDLE_ID,
      appId: APP_ID,
      issuerId: 'test-issuer',
      keyId: 'test-key',
      privateKey: apiKey.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
      rootCertificates: [chain.rootCertificate],
      checksRevocation: false,
      apiUrls: { Production: `${url}/Production`, Sandbox: `${url}/Sandbox` },
    },
    setSubscription(subscription) {
      const { environment = Environment.PRODUCTION, id } = subscription;
      subscriptions.set(`${environment}/${id}`, subscription);
    },
    stop,
  };
}
