import { allowInsecureRequests } from 'openid-client';

import { SINGLE_SIGN_ON_CALLBACK_PATH } from '@/domain/signIn';

import type { ServerConfig } from '../../functions/src/dependencies';
import { getFunctionsOrigin, LOOPBACK_HOST, PORTS } from '../backend/addresses';

export const DEV_SERVER_CONFIG: ServerConfig = {
  functionsOrigin: getFunctionsOrigin(LOOPBACK_HOST),
  mediaSigningKey: 'dev-media-signing-key',
  smtpUrl: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
  mailFromAddress: 'no-reply@keyround.example',
  identityProvider: {
    issuerUrl: `http://${LOOPBACK_HOST}:${PORTS.identityProvider}`,
    clientId: 'keyround-dev',
    clientSecret: 'dev-client-secret',
    // A development build, Expo Go and the browser preview, in this order.
    appUrlPattern: new RegExp(
      `^(keyround://|exp://[\\w.:-]+/--/|http://[\\w.-]+:${PORTS.metro}/)${SINGLE_SIGN_ON_CALLBACK_PATH}$`,
    ),
    // eslint-disable-next-line @typescript-eslint/no-deprecated -- openid-client marks it only to keep it out of production.
    clientExtensions: [allowInsecureRequests],
  },
};
