import { runScript } from '../backend/processSupervisor';
import { startBackend } from '../backend/startBackend';

runScript(async (supervisor) => {
  await startBackend(supervisor, { isWatching: true });
  console.log('The backend is ready. Run tests with `npx jest <path>`; stop it with Ctrl-C.');
  return new Promise<never>(() => undefined);
});
