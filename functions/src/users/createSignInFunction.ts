import { onCall, type CallableFunction } from 'firebase-functions/https';

import { RefusalError } from '@/domain/refusal';
import { signInRequestSchema, type SignInRequest, type SignInResponses } from '@/domain/signIn';

import { parseInput, reportRefusals } from '../commands/callableErrors';
import type { Dependencies } from '../dependencies';
import { bindIdentity } from './identityBindings';
import { createAuthorizationRequest, fetchIdentity, type Identity } from './identityProvider';
import { findProfileByEmail } from './profiles';
import { requestPasswordReset } from './requestPasswordReset';

async function issueCustomToken(dependencies: Dependencies, identity: Identity): Promise<string> {
  const { subject, verifiedEmail } = identity;
  if (!verifiedEmail)
    throw new RefusalError('identity_unverified', `subject (${subject}) has no verified email`);
  const user = (await findProfileByEmail(dependencies, verifiedEmail))?.user;
  if (!user) throw new RefusalError('identity_uninvited', `email (${verifiedEmail}) is not invited`);
  if (!user.active) throw new RefusalError('user_inactive', `email (${verifiedEmail}) is not active`);
  await bindIdentity(dependencies.firestore, user.id, identity);
  return dependencies.auth.createCustomToken(user.id);
}

async function handleRequest(
  dependencies: Dependencies,
  request: SignInRequest,
): Promise<SignInResponses[SignInRequest['name']]> {
  const config = dependencies.getConfig();
  switch (request.name) {
    case 'getSignInOptions':
      return { hasIdentityProvider: config.identityProvider !== null };
    case 'requestPasswordReset':
      return requestPasswordReset(dependencies, request.email);
    case 'beginSingleSignOn':
      return createAuthorizationRequest(config, request.appUrl);
    case 'completeSingleSignOn': {
      const identity = await fetchIdentity(config, request.callbackUrl, request.checks);
      return { customToken: await issueCustomToken(dependencies, identity) };
    }
  }
}

/** Serves everything that the app requests before it has an ID token. */
export function createSignInFunction(
  dependencies: Dependencies,
): CallableFunction<unknown, Promise<unknown>> {
  return onCall<unknown, Promise<unknown>>(({ data }) =>
    reportRefusals(() => handleRequest(dependencies, parseInput(signInRequestSchema, data))),
  );
}
