import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';

import type {
  MutableRedirectUri,
  MutableResponse,
  MutableToken,
  OAuth2Service,
  TokenRequestIncomingMessage,
} from 'oauth2-mock-server';

import { addTestIdentity, TEST_IDENTITIES, type TestIdentity } from '../testLogins';
import { LOOPBACK_HOST, PORTS } from './addresses';

function getRequestUrl({ url = '/', headers }: IncomingMessage): URL {
  return new URL(url, `http://${headers.host ?? LOOPBACK_HOST}`);
}

function renderIdentityPicker(authorizationUrl: URL): string {
  const links = Object.entries(TEST_IDENTITIES).map(
    ([label, identity]) => `<a href="${addTestIdentity(authorizationUrl, identity).search}">${label}</a>`,
  );
  return `<!doctype html>
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Dev identity provider</title>
    <style>
      body { max-width: 420px; margin: auto; padding: 16px; font: 16px system-ui, sans-serif; }
      a { display: block; margin: 12px 0; padding: 16px; border: 1px solid; border-radius: 12px; }
    </style>
    <h1>Choose a test identity</h1>
    ${links.join('')}`;
}

/** Keys each identity by its authorization code, so that concurrent sign-ins do not affect each other. */
function registerIdentityHooks(service: OAuth2Service): void {
  const identitiesByCode = new Map<unknown, TestIdentity>();

  service.on('beforeAuthorizeRedirect', ({ url }: MutableRedirectUri, request: IncomingMessage) => {
    const { hostname, searchParams } = getRequestUrl(request);
    identitiesByCode.set(
      url.searchParams.get('code'),
      JSON.parse(searchParams.get('identity') ?? '') as TestIdentity,
    );
    // The redirect URI names the loopback host, but a phone reaches the functions where it reached this server.
    url.hostname = hostname;
  });
  service.on('beforeTokenSigning', ({ payload }: MutableToken, { body }: TokenRequestIncomingMessage) => {
    Object.assign(payload, identitiesByCode.get(body.code)?.idTokenClaims);
  });
  // The code doubles as the access token, so that a UserInfo request identifies its sign-in.
  service.on('beforeResponse', (response: MutableResponse, { body }: TokenRequestIncomingMessage) => {
    Object.assign(response.body, { access_token: body.code });
  });
  service.on('beforeUserinfo', (response: MutableResponse, { headers }: IncomingMessage) => {
    const identity = identitiesByCode.get(headers.authorization?.replace('Bearer ', ''));
    response.body = { sub: identity?.idTokenClaims.sub, ...identity?.userInfoClaims };
  });
}

/** An OpenID Connect provider that confirms whichever identity a request names, and otherwise offers a choice. */
export async function startIdentityProvider(bindHost: string): Promise<void> {
  // The package is an ES module, and the dev scripts run as CommonJS.
  const mockServer = await import('oauth2-mock-server');
  const issuer = new mockServer.OAuth2Issuer();
  issuer.url = `http://${LOOPBACK_HOST}:${PORTS.identityProvider}`;
  await issuer.keys.generate('RS256');
  const service = new mockServer.OAuth2Service(issuer);
  registerIdentityHooks(service);

  const server = createServer((request, response) => {
    const url = getRequestUrl(request);
    if (url.pathname === '/authorize' && !url.searchParams.has('identity')) {
      response.setHeader('Content-Type', 'text/html; charset=utf-8').end(renderIdentityPicker(url));
    } else {
      service.requestHandler(request, response);
    }
  });
  await once(server.listen(PORTS.identityProvider, bindHost), 'listening');
}
