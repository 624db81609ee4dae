import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { initializeFirestore, type Firestore } from 'firebase/firestore/lite';

import type { BackendConfig } from './backendConfig';

const REQUEST_TIMEOUT_MS = 30_000;

/** The initialized SDK instances that the adapters share. */
export interface FirebaseConnection {
  auth: Auth;
  firestore: Firestore;
  functionsOrigin: string;
  requestTimeoutMs: number;
}

export function connectFirebase(
  config: BackendConfig,
  persistence: Persistence,
  appName?: string,
): FirebaseConnection {
  const app = initializeApp(config.firebaseOptions, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    // Firestore Lite has no cache: the full SDK would keep a second write queue and answer offline queries
    // with an empty result.
    firestore: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    functionsOrigin: config.functionsOrigin,
    requestTimeoutMs: REQUEST_TIMEOUT_MS,
  };
}
