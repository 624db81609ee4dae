import { initializeAdmin, type AdminServices } from '../../functions/src/initializeAdmin';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from './addresses';

export function connectAdmin(): AdminServices {
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.firestore}`;
  return initializeAdmin({ projectId: PROJECT_ID });
}
