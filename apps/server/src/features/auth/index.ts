export { isPlaceholderEmail, verifyAppleToken } from './appleIdentity';
export { matchAppleAccount, revokeAppleRefreshToken } from './appleTokens';
export { createAuth } from './createAuth';
export { createSignInCode, signInWithEmailCode } from './emailSignIn';
export { createSessionRoutes, requireSession, type SessionEnvironment } from './sessionRoutes';
export { createSignInRoutes } from './signInRoutes';
