import { onRequest, type HttpsFunction, type Request } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';
import { z } from 'zod';

import { LANGUAGES, languageSchema } from '@/domain/primitives';

import type { Dependencies } from '../dependencies';
import { findProfileByToken, revokePasswordTokens } from './passwordLinks';
import { renderPasswordForm, renderResultPage } from './passwordPages';
import { validatePassword } from './passwordPolicy';

/** The URL contains the token, so it must reach neither a cache nor another origin. */
const RESPONSE_HEADERS = {
  'Cache-Control': 'no-store',
  'Referrer-Policy': 'no-referrer',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
};

const tokenSchema = z.string().catch('');
const formSchema = z
  .object({ password: z.string(), confirmation: z.string() })
  .catch({ password: '', confirmation: '' });

async function handleRequest(
  { auth, firestore }: Dependencies,
  request: Request,
): Promise<{ status: number; html: string }> {
  const profile = await findProfileByToken(firestore, tokenSchema.parse(request.query.token));
  if (!profile) {
    const browserLanguage = languageSchema.catch('en').parse(request.acceptsLanguages(...LANGUAGES));
    return { status: 410, html: renderResultPage(browserLanguage, 'expired') };
  }
  // Mail scanners open links, so only a POST consumes the token.
  if (request.method !== 'POST') return { status: 200, html: renderPasswordForm(profile) };

  const { password, confirmation } = formSchema.parse(request.body);
  const errorCode = validatePassword(password, confirmation);
  if (errorCode) return { status: 400, html: renderPasswordForm(profile, errorCode) };

  const { user, organization } = profile;
  try {
    // Firebase revokes the account's refresh tokens when its password changes.
    await auth.updateUser(user.id, { password, emailVerified: true });
    await firestore.runTransaction((transaction) => revokePasswordTokens(firestore, transaction, user.id));
  } catch (error) {
    logError(`Setting the password of userId (${user.id}) failed`, error);
    return { status: 500, html: renderPasswordForm(profile, 'unexpected') };
  }
  return { status: 200, html: renderResultPage(organization.language, 'saved') };
}

/** The web page that the link in an invitation or a reset mail opens, also on a device without the app. */
export function createPasswordEndpoint(dependencies: Dependencies): HttpsFunction {
  return onRequest(async (request, response) => {
    const { status, html } = await handleRequest(dependencies, request);
    response.status(status).set(RESPONSE_HEADERS).type('html').send(html);
  });
}
