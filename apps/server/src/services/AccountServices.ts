interface AppleGrant {
  /** The `sub` claim of the Apple account that issued the code. */
  appleUserId: string;
  refreshToken: string;
}

/** The REST API of Sign in with Apple. Both methods reject unless Apple answers with a success. */
export interface AppleTokenClient {
  exchangeCode: (authorizationCode: string) => Promise<AppleGrant>;
  revokeToken: (refreshToken: string) => Promise<void>;
}

export interface AccountServices {
  /** `null` when the server has no Sign in with Apple key. */
  appleTokenClient: AppleTokenClient | null;
}
