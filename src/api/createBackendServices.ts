import type { CommandRequest } from '@/domain/commands';
import type { BackendServices, DeviceServices } from '@/services';
import type { CommandClient } from '@/services/backend';

import { callFunction } from './callFunction';
import type { FirebaseConnection } from './connectFirebase';
import { createAuthenticator } from './createAuthenticator';
import { createDiagnostics } from './createDiagnostics';
import { createMediaStore } from './createMediaStore';
import { createRemoteDatabase } from './createRemoteDatabase';

export function createBackendServices(
  connection: FirebaseConnection,
  { files, createId, appVersion, platform }: DeviceServices,
): BackendServices {
  const commands: CommandClient = {
    execute: (name, input, opId = createId()) =>
      callFunction(connection, 'executeCommand', { name, input, opId } satisfies CommandRequest),
  };
  return {
    authenticator: createAuthenticator(connection),
    commands,
    remoteDatabase: createRemoteDatabase(connection),
    mediaStore: createMediaStore(connection.functionsOrigin, commands, files),
    diagnostics: createDiagnostics({ functionsOrigin: connection.functionsOrigin, appVersion, platform }),
  };
}
