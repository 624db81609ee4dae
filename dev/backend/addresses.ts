export const PROJECT_ID = 'demo-keyround';
export const LOOPBACK_HOST = '127.0.0.1';

/** Another value of this variable moves all ports, so that two checkouts can run side by side. */
const BASE_PORT = Number(process.env.EXPO_PUBLIC_BASE_PORT ?? 8400);

export const PORTS = {
  metro: BASE_PORT,
  auth: BASE_PORT + 1,
  firestore: BASE_PORT + 2,
  functions: BASE_PORT + 3,
  smtp: BASE_PORT + 4,
  identityProvider: BASE_PORT + 5,
  firestoreWebsocket: BASE_PORT + 6,
  hub: BASE_PORT + 7,
  logging: BASE_PORT + 8,
  eventarc: BASE_PORT + 9,
  tasks: BASE_PORT + 10,
};

export function getFunctionsOrigin(host: string): string {
  return `http://${host}:${PORTS.functions}/${PROJECT_ID}/us-central1`;
}
