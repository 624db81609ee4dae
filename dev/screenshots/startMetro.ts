import { PORTS } from '../backend/addresses';
import type { ProcessSupervisor } from '../backend/processSupervisor';
import { PREVIEW_ORIGIN } from './scenarioContext';

/** Serves the browser preview. `expoArguments` are appended to `expo start`. */
export function startMetro(supervisor: ProcessSupervisor, expoArguments: string[] = []): Promise<void> {
  return supervisor.startServer({
    name: 'metro',
    command: ['expo', 'start', 'dev', '--localhost', '--port', String(PORTS.metro), ...expoArguments],
    env: { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    isReady: async () => (await fetch(`${PREVIEW_ORIGIN}/status`)).ok,
  });
}
