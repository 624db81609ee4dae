import { useRef, useState } from 'react';

import { SINGLE_SIGN_ON_CALLBACK_PATH } from '@/domain/signIn';
import { useSession } from '@/hooks/useSession';
import { SignInError } from '@/services/authenticator';
import { useServices } from '@/services/ServicesContext';
import { getErrorCode } from '@/sync/syncErrors';

type SignInMethod = 'password' | 'single_sign_on';

interface SignInController {
  runningMethod: SignInMethod | null;
  /** Describes the last attempt, if it failed. */
  failure: { method: SignInMethod; error: unknown } | null;
  signInWithPassword: (email: string, password: string) => Promise<void>;
  signInWithProvider: () => Promise<void>;
}

/** Runs one sign-in attempt at a time. A successful one replaces the session, which unmounts the screen. */
export function useSignIn(): SignInController {
  const { authenticator, diagnostics, links } = useServices();
  const { completeSignIn } = useSession();
  const [runningMethod, setRunningMethod] = useState<SignInMethod | null>(null);
  const [failure, setFailure] = useState<SignInController['failure']>(null);
  // The return key and a tap can both arrive before runningMethod has rendered.
  const isRunningRef = useRef(false);

  async function runAttempt(method: SignInMethod, signIn: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setRunningMethod(method);
    setFailure(null);
    await signIn().catch((error: unknown) => {
      if (!(error instanceof SignInError) && getErrorCode(error) === 'unexpected')
        diagnostics.reportError(error);
      setFailure({ method, error });
    });
    isRunningRef.current = false;
    setRunningMethod(null);
  }

  /** Keeps no token on the device for a user whose profile was not stored, such as a deactivated one. */
  function storeProfile(): Promise<void> {
    return completeSignIn().catch(async (error: unknown) => {
      await authenticator.signOut();
      throw error;
    });
  }

  return {
    runningMethod,
    failure,
    signInWithPassword: (email, password) =>
      runAttempt('password', async () => {
        await authenticator.signInWithPassword(email, password);
        await storeProfile();
      }),
    signInWithProvider: () =>
      runAttempt('single_sign_on', async () => {
        const appUrl = links.createAppUrl(SINGLE_SIGN_ON_CALLBACK_PATH);
        const { authorizationUrl, checks } = await authenticator.beginSingleSignOn(appUrl);
        const callbackUrl = await links.openAuthSession(authorizationUrl, appUrl);
        if (callbackUrl === null) return;
        await authenticator.completeSingleSignOn(callbackUrl, checks);
        await storeProfile();
      }),
  };
}
