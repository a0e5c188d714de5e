import {
  APIException,
  AppStoreServerAPIClient,
  type Environment,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import fetch, { type Response } from 'node-fetch';

import { STORE_REQUEST_TIMEOUT_MS } from './storeTimeout';

const NOT_FOUND_STATUS = 404;

export interface AppStoreCredentials {
  bundleId: string;
  issuerId: string;
  keyId: string;
  /** In PEM format. */
  privateKey: string;
}

/** Apple's client, with an injected address and a timeout. */
export class AppStoreClient extends AppStoreServerAPIClient {
  constructor(
    { privateKey, keyId, issuerId, bundleId }: AppStoreCredentials,
    environment: Environment,
    private readonly apiUrl: string,
  ) {
    super(privateKey, keyId, issuerId, bundleId, environment);
  }

  /** Resolves to `null` for a subscription that the App Store does not know. */
  async fetchStatus(originalTransactionId: string): Promise<LastTransactionsItem | null> {
    try {
      const { data: groups = [] } = await this.getAllSubscriptionStatuses(originalTransactionId);
      const items = groups.flatMap((group) => group.lastTransactions ?? []);
      return items.find((item) => item.originalTransactionId === originalTransactionId) ?? null;
    } catch (error) {
      if (!(error instanceof APIException)) throw error;
      if (error.httpStatusCode === NOT_FOUND_STATUS) return null;
      // APIException has an empty message.
      throw new Error(`The App Store returned status ${error.httpStatusCode}`, { cause: error });
    }
  }

  protected override makeFetchRequest(
    ...[path, query, method, body, headers]: Parameters<AppStoreServerAPIClient['makeFetchRequest']>
  ): Promise<Response> {
    const url = `${this.apiUrl}${path}?${query.toString()}`;
    return fetch(url, { method, body, headers, timeout: STORE_REQUEST_TIMEOUT_MS });
  }
}
