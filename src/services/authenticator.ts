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
  signOut: () => Promise<void>;
  /**
   * Resolves when `userId` is signed in with an unexpired ID token. Rejects with `SessionExpiredError` or
   * `UnreachableError`.
   */
  ensureToken: (userId: string, options?: { forceRefresh: boolean }) => Promise<void>;
}
