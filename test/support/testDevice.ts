import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';

import type { FirebaseConnection } from '@/api/connectFirebase';
import { createBackendServices } from '@/api/createBackendServices';
import type { Services } from '@/services';
import { interceptBackend } from '@/sync/interceptBackend';

import { LOOPBACK_HOST } from '../../dev/backend/addresses';
import { connectEmulators } from '../../dev/backend/connectEmulators';
import { disableKeepAlive } from './disableKeepAlive';
import { createFakeCapture } from './fakes/FakeCapture';
import { FakeClock } from './fakes/FakeClock';
import { FakeDiagnostics } from './fakes/FakeDiagnostics';
import { FakeDocumentExchange } from './fakes/FakeDocumentExchange';
import { FakeFileStore } from './fakes/FakeFileStore';
import { FakeLinkOpener } from './fakes/FakeLinkOpener';
import { FakeLocationProvider } from './fakes/FakeLocationProvider';
import { FakeNetwork } from './fakes/FakeNetwork';
import { FakePrinter } from './fakes/FakePrinter';
import { FakeSignal } from './fakes/FakeSignal';
import { FakeStorage } from './fakes/FakeStorage';
import { retryLockTimeouts } from './retryLockTimeouts';

disableKeepAlive();
retryLockTimeouts();

const connections: FirebaseConnection[] = [];

afterAll(() => Promise.all(connections.map(({ auth }) => deleteApp(auth.app))));

function createFakes() {
  return {
    clock: new FakeClock(),
    network: new FakeNetwork(),
    lifecycle: new FakeSignal(),
    location: new FakeLocationProvider(),
    links: new FakeLinkOpener(),
    haptics: { play: jest.fn() },
    setColorScheme: jest.fn(),
    storage: new FakeStorage(),
    files: new FakeFileStore(),
    documents: new FakeDocumentExchange(),
    capture: createFakeCapture(),
    printer: new FakePrinter(),
    diagnostics: new FakeDiagnostics(),
  };
}

/** The real backend adapters on the emulators, with fake device services that a test can control. */
export type TestDevice = Services & ReturnType<typeof createFakes> & { connection: FirebaseConnection };

export function createTestDevice(): TestDevice {
  const fakes = createFakes();
  const connection = connectEmulators(LOOPBACK_HOST, inMemoryPersistence, randomUUID());
  connections.push(connection);
  const deviceServices = {
    ...fakes,
    appVersion: '1.2.3',
    platform: 'ios',
    createId: () => randomUUID(),
    getLocales: () => ['en-GB'],
    dateTimePicker: { presentation: 'inline', Component: () => null },
    PdfViewer: () => null,
  } as const;
  const { intercept } = fakes.network;
  const backendServices = interceptBackend(createBackendServices(connection, deviceServices), intercept);
  const { authenticator } = backendServices;
  return {
    ...backendServices,
    ...deviceServices,
    connection,
    authenticator: {
      ...authenticator,
      signInWithPassword: (email, password) =>
        intercept('signIn', () => authenticator.signInWithPassword(email, password)),
    },
  };
}
