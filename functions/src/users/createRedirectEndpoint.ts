import { onRequest, type HttpsFunction } from 'firebase-functions/https';

import type { Dependencies } from '../dependencies';
import { parseAppUrl } from './identityProvider';

/** The redirect URI of single sign-on. It forwards the provider's response parameters to the app. */
export function createRedirectEndpoint({ getConfig }: Dependencies): HttpsFunction {
  return onRequest((request, response) => {
    const config = getConfig();
    const { search, searchParams } = new URL(request.url, config.functionsOrigin);
    const appUrl = parseAppUrl(config, searchParams.get('state') ?? '');
    response.set('Cache-Control', 'no-store');
    if (appUrl) response.redirect(appUrl + search);
    else response.sendStatus(400);
  });
}
