import type { AuthorizationChecks, AuthorizationRequest, SignInResponses } from '@/domain/signIn';

export type SignInErrorCode = 'invalid_credentials' | 'user_disabled' | 'too_many_attempts';

export class SignInError extends Error {
  override readonly name = 'SignInError';
  readonly code: SignInErrorCode;

  constructor(code: SignInErrorCode) {
    super(`Sign-in was refused with code (${code})`);
    this.code = code;
  }
}

export interface Authenticator {
  /** Rejects with `SignInError` or `UnreachableError`. */
  signInWithPassword: (email: string, password: string) => Promise<void>;
  fetchSignInOptions: () => Promise<SignInResponses['getSignInOptions']>;
  /** Resolves whether or not `email` has an account. Rejects with `RefusalError` above the rate limit. */
  requestPasswordReset: (email: string) => Promise<void>;
  /** Returns the identity provider's URL, from which the browser returns to `appUrl`. */
  beginSingleSignOn: (appUrl: string) => Promise<AuthorizationRequest>;
  /** Signs in the user whom the identity provider confirmed. Rejects with `RefusalError` for any other. */
  completeSingleSignOn: (callbackUrl: string, checks: AuthorizationChecks) => Promise<void>;
  signOut: () => Promise<void>;
  /**
   * Resolves when `userId` is signed in with an unexpired ID token. Rejects with `SessionExpiredError` or
   * `UnreachableError`.
   */
  ensureToken: (userId: string, options?: { forceRefresh: boolean }) => Promise<void>;
}
