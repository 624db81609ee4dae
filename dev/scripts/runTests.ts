import { runScript } from '../backend/processSupervisor';
import { startBackend } from '../backend/startBackend';

runScript(async (supervisor) => {
  await startBackend(supervisor);
  return supervisor.runCommand(['jest', ...process.argv.slice(2)]);
});
