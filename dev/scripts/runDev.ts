import { PORTS } from '../backend/addresses';
import { connectAdmin } from '../backend/connectAdmin';
import { MAIL_DIRECTORY } from '../backend/paths';
import { runScript } from '../backend/processSupervisor';
import { startBackend } from '../backend/startBackend';
import { seedDemoCompany } from '../seed/seedDemoCompany';
import { DEMO_DOMAIN, TEST_PASSWORD } from '../testLogins';

runScript(async (supervisor) => {
  console.log('Starting the emulators...');
  await startBackend(supervisor, { bindHost: '0.0.0.0', isWatching: true });
  const { users } = await seedDemoCompany(connectAdmin(), DEMO_DOMAIN);

  const logins = Object.values(users).map(({ role, email }) => `  ${role.padEnd(8)} ${email}`);
  console.log(`
Sign in with the password ${TEST_PASSWORD}:
${logins.join('\n')}

Phone:    join this network and scan the QR code below with Expo Go, or press s for a development build.
Preview:  open http://localhost:${PORTS.metro} in Chromium, in a phone-sized window.
E-mail:   every message is saved in ${MAIL_DIRECTORY}.
Ctrl-C stops everything.
`);
  return supervisor.runCommand(['expo', 'start', 'dev', '--port', String(PORTS.metro)], {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  });
});
