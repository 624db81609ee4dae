import {
  diagnosticsEventSchema,
  MAX_EVENT_BYTES,
  type DiagnosticsEvent,
} from '@/domain/diagnostics/diagnosticsEvent';

const WINDOW_MS = 60_000;
const MAX_REQUESTS_PER_ADDRESS = 60;
const MAX_REQUESTS_PER_WINDOW = 1000;

export interface DiagnosticsRequest {
  method: string;
  address: string;
  byteCount: number;
  body: unknown;
}

/**
 * Returns a function that records a valid event and returns the HTTP status. The rate limit counts in memory,
 * so that no IP address is stored and an anonymous request costs no database write.
 */
export function createDiagnosticsHandler(
  recordEvent: (event: DiagnosticsEvent) => void,
  getTime: () => number,
): (request: DiagnosticsRequest) => number {
  let windowEnd = 0;
  let admittedAddresses: string[] = [];

  function admitRequest(address: string): boolean {
    if (getTime() >= windowEnd) {
      windowEnd = getTime() + WINDOW_MS;
      admittedAddresses = [];
    }
    const addressCount = admittedAddresses.filter((admitted) => admitted === address).length;
    if (addressCount >= MAX_REQUESTS_PER_ADDRESS || admittedAddresses.length >= MAX_REQUESTS_PER_WINDOW)
      return false;
    admittedAddresses.push(address);
    return true;
  }

  return ({ method, address, byteCount, body }) => {
    if (method !== 'POST') return 405;
    if (byteCount > MAX_EVENT_BYTES) return 413;
    if (!admitRequest(address)) return 429;
    const event = diagnosticsEventSchema.safeParse(body).data;
    if (!event) return 400;
    recordEvent(event);
    return 204;
  };
}
