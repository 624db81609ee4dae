import { SINGLE_SIGN_ON_CALLBACK_PATH } from '@/domain/signIn';

/**
 * Android delivers the callback URL of single sign-on to the router as well as to the auth session. Returning
 * null keeps the current screen. After a cold start the attempt is lost, and the app opens as usual.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  const isCallback = path.split(/[?#]/)[0]?.endsWith(`/${SINGLE_SIGN_ON_CALLBACK_PATH}`);
  if (!isCallback) return path;
  return initial ? '/' : null;
}
