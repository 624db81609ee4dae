import { createFunctions } from '../../functions/src/createFunctions';
import { initializeAdmin } from '../../functions/src/initializeAdmin';
import { DEV_SERVER_CONFIG } from './serverConfig';

export const {
  executeCommand,
  executeSignInRequest,
  setPassword,
  redirectToApp,
  transferMedia,
  sendQueuedMail,
  recordMessageWrite,
  recordDiagnostics,
} = createFunctions({
  ...initializeAdmin(),
  getConfig: () => DEV_SERVER_CONFIG,
});
