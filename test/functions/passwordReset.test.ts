import { seedOrganization } from '../../dev/seed/seedOrganization';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { admin } from '../support/admin';
import { createCommandClient } from '../support/commandClient';
import { countQueuedMails } from '../support/mailbox';
import {
  createUniqueEmail,
  fetchLinkLifetimeHours,
  fetchSession,
  submitPasswordForm,
  waitForPasswordLink,
} from '../support/passwordLinks';
import { createTestDevice } from '../support/testDevice';

let seeded;

beforeEach(async () => {
  seeded = await seedOrganization(admin);
});

function requestReset(email) {
  return createTestDevice().authenticator.requestPasswordReset(email);
}

test('a request mails a link that replaces the password', async () => {
  const { id, email } = seeded.users.worker;
  await requestReset(email);

  await submitPasswordForm(await waitForPasswordLink(email), 'grüne Tür & 3 Schlüssel');

  expect((await fetchSession(email, 'grüne Tür & 3 Schlüssel')).user.id).toBe(id);
  await expect(fetchSession(email, TEST_PASSWORD)).rejects.toMatchObject({ code: 'invalid_credentials' });
});

test('a request creates a link that is valid for one hour', async () => {
  await requestReset(seeded.users.worker.email);

  expect(await fetchLinkLifetimeHours(seeded.users.worker.id)).toBe(1);
});

test('a request succeeds for an unknown address', async () => {
  await expect(requestReset(createUniqueEmail())).resolves.toBeUndefined();
});

test('a request succeeds for a deactivated user without sending a mail', async () => {
  const { id: userId, email } = seeded.users.worker;
  const commands = await createCommandClient(seeded.users.admin);
  await commands.execute('changeUser', { userId, changes: { active: false } });

  await requestReset(email);

  expect(await countQueuedMails(seeded)).toBe(0);
});

test.each(['known', 'unknown'])('the requests for an address that is %s are limited', async (addressType) => {
  const email = addressType === 'known' ? seeded.users.worker.email : createUniqueEmail();
  // Seven requests exceed three per hour even if the hour changes between them.
  async function sendRequests() {
    for (let index = 0; index < 7; index += 1) await requestReset(email);
  }

  await expect(sendRequests()).rejects.toMatchObject({ code: 'rate_limited' });
});
