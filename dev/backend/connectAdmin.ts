import { Agent } from 'node:http';

import { initializeAdmin, type AdminServices } from '../../functions/src/initializeAdmin';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from './addresses';

export function connectAdmin(): AdminServices {
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.firestore}`;
  // Without keep-alive, because a test can block the event loop until the emulator has closed an idle socket.
  return initializeAdmin({ projectId: PROJECT_ID, httpAgent: new Agent({ keepAlive: false }) });
}
