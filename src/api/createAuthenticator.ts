import { FirebaseError } from 'firebase/app';
import {
  onAuthStateChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
  type User,
} from 'firebase/auth';

import type { SignInRequest, SignInResponses } from '@/domain/signIn';
import { SignInError, type Authenticator, type SignInErrorCode } from '@/services/authenticator';
import { SessionExpiredError, UnreachableError } from '@/services/errors';
import { withTimeout } from '@/services/withTimeout';

import { callFunction } from './callFunction';
import type { FirebaseConnection } from './connectFirebase';

const SIGN_IN_ERROR_CODES: Partial<Record<string, SignInErrorCode>> = {
  'auth/invalid-credential': 'invalid_credentials',
  'auth/invalid-email': 'invalid_credentials',
  'auth/user-not-found': 'invalid_credentials',
  'auth/wrong-password': 'invalid_credentials',
  'auth/user-disabled': 'user_disabled',
  'auth/too-many-requests': 'too_many_attempts',
};
const EXPIRED_SESSION_CODES = ['auth/user-token-expired', 'auth/user-disabled', 'auth/invalid-refresh-token'];

function throwSignInError(error: unknown): never {
  const code = error instanceof FirebaseError ? SIGN_IN_ERROR_CODES[error.code] : undefined;
  throw code ? new SignInError(code) : new UnreachableError('Sign-in request failed', { cause: error });
}

function throwTokenError(error: unknown): never {
  if (error instanceof FirebaseError && EXPIRED_SESSION_CODES.includes(error.code)) {
    throw new SessionExpiredError(`Token refresh was refused with code (${error.code})`);
  }
  throw new UnreachableError('Token refresh failed', { cause: error });
}

/** Resolves once the SDK has restored its persisted session. */
function waitForAuthState(auth: Auth): Promise<User | null> {
  return new Promise((resolve) => {
    const unsubscribe = onAuthStateChanged(auth, (user) => {
      unsubscribe();
      resolve(user);
    });
  });
}

export function createAuthenticator(connection: FirebaseConnection): Authenticator {
  const { auth, requestTimeoutMs } = connection;

  function sendRequest<Request extends SignInRequest>(
    request: Request,
  ): Promise<SignInResponses[Request['name']]> {
    return callFunction(connection, 'executeSignInRequest', request);
  }

  return {
    async signInWithPassword(email, password) {
      await withTimeout(signInWithEmailAndPassword(auth, email, password), requestTimeoutMs).catch(
        throwSignInError,
      );
    },
    fetchSignInOptions: () => sendRequest({ name: 'getSignInOptions' }),
    async requestPasswordReset(email) {
      await sendRequest({ name: 'requestPasswordReset', email });
    },
    beginSingleSignOn: (appUrl) => sendRequest({ name: 'beginSingleSignOn', appUrl }),
    async completeSingleSignOn(callbackUrl, checks) {
      const { customToken } = await sendRequest({ name: 'completeSingleSignOn', callbackUrl, checks });
      await withTimeout(signInWithCustomToken(auth, customToken), requestTimeoutMs).catch(throwSignInError);
    },
    signOut: () => signOut(auth),
    async ensureToken(userId, options) {
      const user = await withTimeout(waitForAuthState(auth), requestTimeoutMs);
      if (user?.uid !== userId) throw new SessionExpiredError(`userId (${userId}) is not signed in`);
      await withTimeout(user.getIdToken(options?.forceRefresh), requestTimeoutMs).catch(throwTokenError);
    },
  };
}
