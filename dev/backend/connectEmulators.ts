import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, setLogLevel } from 'firebase/firestore/lite';

import { connectFirebase, type FirebaseConnection } from '@/api/connectFirebase';

import { getFunctionsOrigin, PORTS, PROJECT_ID } from './addresses';

/** The Functions emulator starts a process per concurrent request, which is slow on a loaded machine. */
const EMULATOR_TIMEOUT_MS = 120_000;

export function connectEmulators(
  host: string,
  persistence: Persistence,
  appName?: string,
): FirebaseConnection {
  const config = {
    firebaseOptions: { apiKey: 'emulator-api-key', projectId: PROJECT_ID },
    functionsOrigin: getFunctionsOrigin(host),
  };
  const connection = connectFirebase(config, persistence, appName);
  connectAuthEmulator(connection.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(connection.firestore, host, PORTS.firestore);
  // The SDK warns about each denied or unreachable request, both of which sync expects.
  setLogLevel('error');
  return { ...connection, requestTimeoutMs: EMULATOR_TIMEOUT_MS };
}
