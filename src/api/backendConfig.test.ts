import { parseBackendConfig } from './backendConfig';

const ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'lindenhof',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_FIREBASE_REGION: 'europe-west3',
};

test('derives the origin of the functions from the region and the project', () => {
  expect(parseBackendConfig(ENVIRONMENT).functionsOrigin).toBe(
    'https://europe-west3-lindenhof.cloudfunctions.net',
  );
});

test('names each missing variable', () => {
  expect(() =>
    parseBackendConfig({
      ...ENVIRONMENT,
      EXPO_PUBLIC_FIREBASE_API_KEY: undefined,
      EXPO_PUBLIC_FIREBASE_REGION: '',
    }),
  ).toThrow('Missing environment variables: EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FIREBASE_REGION.');
});
