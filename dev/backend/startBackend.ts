import { mkdtemp, readFile, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { context as createBuildContext } from 'esbuild';

import { getFunctionsOrigin, LOOPBACK_HOST, PORTS, PROJECT_ID } from './addresses';
import { ROOT_DIRECTORY } from './paths';
import { assertExecutable, assertPortAvailable } from './prerequisites';
import type { ProcessSupervisor } from './processSupervisor';
import { startIdentityProvider } from './startIdentityProvider';
import { startSmtpServer } from './startSmtpServer';

export interface BackendOptions {
  /** Interface on which the servers that the app calls listen. */
  bindHost?: string;
  /** Whether to rebuild the functions when their source changes. */
  isWatching?: boolean;
}

async function buildFunctions(isWatching: boolean): Promise<void> {
  const buildContext = await createBuildContext({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: ['dev/functions/index.ts'],
    outfile: 'dev/functions/lib/index.mjs',
    bundle: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
  });
  await buildContext.rebuild();
  await (isWatching ? buildContext.watch() : buildContext.dispose());
}

/** Adds hosts and ports to firebase.dev.json, because the Firebase CLI has no options for them. */
async function writeEmulatorConfig(bindHost: string): Promise<string> {
  const config = JSON.parse(await readFile(path.join(ROOT_DIRECTORY, 'firebase.dev.json'), 'utf8')) as {
    emulators: object;
  };
  const emulators = {
    ...config.emulators,
    auth: { host: bindHost, port: PORTS.auth },
    firestore: { host: bindHost, port: PORTS.firestore, websocketPort: PORTS.firestoreWebsocket },
    functions: { host: bindHost, port: PORTS.functions },
    hub: { host: LOOPBACK_HOST, port: PORTS.hub },
    logging: { host: LOOPBACK_HOST, port: PORTS.logging },
    eventarc: { host: LOOPBACK_HOST, port: PORTS.eventarc },
    tasks: { host: LOOPBACK_HOST, port: PORTS.tasks },
  };
  const configPath = path.join(ROOT_DIRECTORY, 'firebase.generated.json');
  await writeFile(configPath, JSON.stringify({ ...config, emulators }));
  return configPath;
}

/** The emulator answers even if the functions failed to load, but only a loaded callable answers 401. */
async function areFunctionsLoaded(): Promise<boolean> {
  const response = await fetch(`${getFunctionsOrigin(LOOPBACK_HOST)}/executeCommand`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: {} }),
  });
  return response.status === 401;
}

/** Starts the Auth, Firestore and Functions emulators, the SMTP server and the identity provider. */
export async function startBackend(
  supervisor: ProcessSupervisor,
  { bindHost = LOOPBACK_HOST, isWatching = false }: BackendOptions = {},
): Promise<void> {
  assertExecutable('firebase', 'The Firebase CLI');
  assertExecutable('java', 'Java');
  for (const [name, port] of Object.entries(PORTS)) await assertPortAvailable(name, port, bindHost);

  await Promise.all([buildFunctions(isWatching), startSmtpServer(), startIdentityProvider(bindHost)]);
  const configPath = await writeEmulatorConfig(bindHost);
  await supervisor.startServer({
    name: 'emulators',
    command: [
      'firebase',
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
      '--config',
      configPath,
    ],
    // The CLI registers running emulators in TMPDIR by project ID, which two checkouts share.
    env: {
      METADATA_SERVER_DETECTION: 'none',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      TMPDIR: await mkdtemp(path.join(tmpdir(), 'keyround-')),
    },
    isReady: areFunctionsLoaded,
  });
}
