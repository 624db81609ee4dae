import { setGlobalOptions } from 'firebase-functions/options';

import { createFunctions } from './createFunctions';
import { initializeAdmin } from './initializeAdmin';
import { getProductionConfig, region, secrets } from './productionConfig';

setGlobalOptions({ region, secrets, memory: '512MiB', maxInstances: 20 });

export const {
  executeCommand,
  executeSignInRequest,
  setPassword,
  redirectToApp,
  transferMedia,
  sendQueuedMail,
  recordMessageWrite,
  recordDiagnostics,
} = createFunctions({ ...initializeAdmin(), getConfig: getProductionConfig });
