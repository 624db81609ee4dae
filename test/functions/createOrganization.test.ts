import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { getFunctionsOrigin, LOOPBACK_HOST, PROJECT_ID } from '../../dev/backend/addresses';
import { seedOrganization } from '../../dev/seed/seedOrganization';
import { admin } from '../support/admin';
import { createUniqueEmail, submitPasswordForm, waitForPasswordLink } from '../support/passwordLinks';
import { createTestClient } from '../support/testClient';

/** `process.env` has the emulator hosts that `admin` set. */
function runScript(optionOverrides) {
  const options = {
    project: PROJECT_ID,
    region: 'europe-west3',
    name: 'Wohnbau Süd eG',
    language: 'de',
    'time-zone': 'Europe/Vienna',
    'admin-name': 'Lena Vogt',
    ...optionOverrides,
  };
  const args = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return promisify(execFile)('npm', ['run', '--silent', 'create-organization', '--', ...args], {
    env: process.env,
  });
}

test('the first admin signs in to the new organization through the invitation', async () => {
  const email = createUniqueEmail();

  await runScript({ 'admin-email': email });
  const [endpointUrl, query] = (await waitForPasswordLink(email)).split('?');
  await submitPasswordForm(`${getFunctionsOrigin(LOOPBACK_HOST)}/setPassword?${query}`);
  const client = await createTestClient({ email });

  expect(endpointUrl).toBe('https://europe-west3-demo-keyround.cloudfunctions.net/setPassword');
  expect(client.state.settings.profile).toMatchObject({
    user: { name: 'Lena Vogt', role: 'admin' },
    organization: { name: 'Wohnbau Süd eG', language: 'de', timeZone: 'Europe/Vienna' },
  });
});

test('an address of another organization creates nothing', async () => {
  const { users } = await seedOrganization(admin);
  const name = randomUUID();

  await expect(runScript({ name, 'admin-email': users.admin.email })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('belongs to another organization'),
  });
  expect((await admin.firestore.collection('organizations').where('name', '==', name).get()).size).toBe(0);
});

test('each invalid or missing option is named', async () => {
  await expect(runScript({ 'time-zone': 'Berlin' })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(
      '--time-zone: Expected an IANA time zone such as Europe/Berlin\n--admin-email: Required',
    ),
  });
});
