import type { FirebaseOptions } from 'firebase/app';

import { getDeployedOrigin } from '@/domain/functionsOrigin';

export interface BackendConfig {
  firebaseOptions: FirebaseOptions;
  /** URL under which each Cloud Function is reachable by its name. */
  functionsOrigin: string;
}

type VariableName = `EXPO_PUBLIC_FIREBASE_${'API_KEY' | 'PROJECT_ID' | 'APP_ID' | 'REGION'}`;

/** Throws an error that names each variable missing from `environment`. */
export function parseBackendConfig(environment: Record<VariableName, string | undefined>): BackendConfig {
  const {
    EXPO_PUBLIC_FIREBASE_API_KEY: apiKey,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: projectId,
    EXPO_PUBLIC_FIREBASE_APP_ID: appId,
    EXPO_PUBLIC_FIREBASE_REGION: region,
  } = environment;
  if (!apiKey || !projectId || !appId || !region) {
    const missingNames = Object.entries(environment).flatMap(([name, value]) => (value ? [] : [name]));
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See .env.example.`);
  }
  return {
    firebaseOptions: { apiKey, projectId, appId },
    functionsOrigin: getDeployedOrigin(projectId, region),
  };
}
