import { onRequest, type HttpsFunction } from 'firebase-functions/https';
import { write as writeLogEntry } from 'firebase-functions/logger';

import type { DiagnosticsEvent } from '@/domain/diagnostics/diagnosticsEvent';

import { createDiagnosticsHandler } from './createDiagnosticsHandler';

function logEvent(event: DiagnosticsEvent): void {
  writeLogEntry({ severity: event.type === 'error' ? 'ERROR' : 'INFO', message: 'App diagnostics', event });
}

/** A request without a body has no `rawBody`, although its type declares one. */
function getByteCount(rawBody: Buffer | undefined): number {
  return rawBody?.length ?? 0;
}

/** Writes the app's anonymous events to Cloud Logging. */
export function createDiagnosticsEndpoint(): HttpsFunction {
  const handleRequest = createDiagnosticsHandler(logEvent, Date.now);
  // With one instance, the handler's rate limit applies to the whole deployment.
  return onRequest({ cors: true, maxInstances: 1 }, (request, response) => {
    const { method, ip: address = '', rawBody } = request;
    response.sendStatus(
      handleRequest({ method, address, byteCount: getByteCount(rawBody), body: request.body }),
    );
  });
}
