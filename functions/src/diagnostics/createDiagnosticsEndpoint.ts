import { onRequest, type HttpsFunction } from 'firebase-functions/https';
import { info as logInfo } from 'firebase-functions/logger';

export function createDiagnosticsEndpoint(): HttpsFunction {
  return onRequest({ cors: true }, (request, response) => {
    logInfo('Diagnostics event', { byteCount: request.rawBody.length });
    response.status(204).end();
  });
}
