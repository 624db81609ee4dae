import { createCommandFunction } from './commands/createCommandFunction';
import type { Dependencies } from './dependencies';
import { createDiagnosticsEndpoint } from './diagnostics/createDiagnosticsEndpoint';
import { createMailTrigger } from './mail/createMailTrigger';
import { createMediaEndpoint } from './media/createMediaEndpoint';
import { createMessageTrigger } from './messages/createMessageTrigger';
import { createPasswordEndpoint } from './users/createPasswordEndpoint';
import { createRedirectEndpoint } from './users/createRedirectEndpoint';
import { createSignInFunction } from './users/createSignInFunction';

const FUNCTION_FACTORIES = {
  executeCommand: createCommandFunction,
  executeSignInRequest: createSignInFunction,
  setPassword: createPasswordEndpoint,
  redirectToApp: createRedirectEndpoint,
  transferMedia: createMediaEndpoint,
  sendQueuedMail: createMailTrigger,
  recordMessageWrite: createMessageTrigger,
  recordDiagnostics: createDiagnosticsEndpoint,
};

type Functions = Record<keyof typeof FUNCTION_FACTORIES, unknown>;

/** An entry point must export each function under its key. */
export function createFunctions(dependencies: Dependencies): Functions {
  const entries = Object.entries(FUNCTION_FACTORIES).map(([name, createFunction]) => [
    name,
    createFunction(dependencies),
  ]);
  return Object.fromEntries(entries) as Functions;
}
