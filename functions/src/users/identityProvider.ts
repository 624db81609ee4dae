import { warn as logWarning } from 'firebase-functions/logger';
import * as openid from 'openid-client';

import { RefusalError } from '@/domain/refusal';
import { accountEmailSchema, type AuthorizationChecks, type AuthorizationRequest } from '@/domain/signIn';

import type { ServerConfig } from '../dependencies';
import type { IdentityBinding } from './identityBindings';

export interface Identity extends IdentityBinding {
  /** Null unless the provider states that it has verified the address. */
  verifiedEmail: string | null;
}

/** Providers accept only an HTTPS redirect URI for a client with a secret, so a function forwards to the app. */
function getRedirectUri({ functionsOrigin }: ServerConfig): string {
  return `${functionsOrigin}/redirectToApp`;
}

function createState(appUrl: string): string {
  return `${openid.randomState()}.${Buffer.from(appUrl).toString('base64url')}`;
}

/** Returns the app URL that `state` carries, or null if `appUrlPattern` does not allow it. */
export function parseAppUrl({ identityProvider }: ServerConfig, state: string): string | null {
  const appUrl = Buffer.from(state.split('.')[1] ?? '', 'base64url').toString();
  return identityProvider?.appUrlPattern.test(appUrl) ? appUrl : null;
}

/** Runs `sendRequest` with the discovered provider. A failure is logged and becomes a `RefusalError`. */
async function callProvider<Result>(
  { identityProvider }: ServerConfig,
  sendRequest: (client: openid.Configuration) => Promise<Result>,
): Promise<Result> {
  if (!identityProvider)
    throw new RefusalError('single_sign_on_failed', 'identityProvider is not configured');
  const { issuerUrl, clientId, clientSecret, clientExtensions } = identityProvider;
  try {
    const client = await openid.discovery(new URL(issuerUrl), clientId, clientSecret, undefined, {
      execute: [openid.enableNonRepudiationChecks, ...clientExtensions],
    });
    return await sendRequest(client);
  } catch (error) {
    // The error's cause is not logged, because it can contain tokens and claims.
    const providerError = error instanceof openid.ResponseBodyError ? error.error : undefined;
    logWarning(`Request to issuerUrl (${issuerUrl}) failed: ${String(error)}`, { providerError });
    throw new RefusalError('single_sign_on_failed', 'The identity provider did not confirm the request');
  }
}

export async function createAuthorizationRequest(
  config: ServerConfig,
  appUrl: string,
): Promise<AuthorizationRequest> {
  const checks = {
    codeVerifier: openid.randomPKCECodeVerifier(),
    state: createState(appUrl),
    nonce: openid.randomNonce(),
  };
  if (!parseAppUrl(config, checks.state)) {
    throw new RefusalError('single_sign_on_failed', `appUrl (${appUrl}) is not allowed`);
  }
  const { href } = await callProvider(config, async (client) =>
    openid.buildAuthorizationUrl(client, {
      redirect_uri: getRedirectUri(config),
      scope: 'openid email',
      state: checks.state,
      nonce: checks.nonce,
      code_challenge: await openid.calculatePKCECodeChallenge(checks.codeVerifier),
      code_challenge_method: 'S256',
      // On a shared phone, the browser may still hold the previous user's session.
      prompt: 'login',
    }),
  );
  return { authorizationUrl: href, checks };
}

/** Microsoft Entra ID sends `xms_edov` in place of `email_verified`. */
function getVerificationClaim(claims: Record<string, unknown>): unknown {
  return claims.email_verified ?? claims.xms_edov;
}

/** Redeems the authorization code in `callbackUrl`, and verifies the ID token against `checks`. */
export function fetchIdentity(
  config: ServerConfig,
  callbackUrl: string,
  checks: AuthorizationChecks,
): Promise<Identity> {
  return callProvider(config, async (client) => {
    const responseUrl = new URL(getRedirectUri(config) + new URL(callbackUrl).search);
    const tokens = await openid.authorizationCodeGrant(client, responseUrl, {
      pkceCodeVerifier: checks.codeVerifier,
      expectedState: checks.state,
      expectedNonce: checks.nonce,
    });
    const idToken = tokens.claims();
    if (!idToken) throw new Error('The token response has no id_token');

    // In the code flow, a provider may return the claims of the email scope from its UserInfo endpoint only.
    const isUserInfoRequired =
      getVerificationClaim(idToken) === undefined && client.serverMetadata().userinfo_endpoint !== undefined;
    const claims = isUserInfoRequired
      ? await openid.fetchUserInfo(client, tokens.access_token, idToken.sub)
      : idToken;
    const email = accountEmailSchema.safeParse(claims.email).data ?? null;
    return {
      issuer: idToken.iss,
      subject: idToken.sub,
      verifiedEmail: getVerificationClaim(claims) === true ? email : null,
    };
  });
}
