import type { ServerConfig } from '../../functions/src/dependencies';
import { LOOPBACK_HOST, PORTS } from '../backend/addresses';

export const DEV_SERVER_CONFIG: ServerConfig = {
  mediaSigningKey: 'dev-media-signing-key',
  smtpUrl: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
  mailFromAddress: 'no-reply@keyround.example',
  identityProvider: null,
};
