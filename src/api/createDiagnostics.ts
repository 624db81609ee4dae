import type { Diagnostics } from '@/services/diagnostics';

export function createDiagnostics(options: {
  functionsOrigin: string;
  appVersion: string;
  platform: string;
}): Diagnostics {
  const sendEvent = (): string => options.functionsOrigin;
  return { reportError: sendEvent, reportTiming: sendEvent };
}
