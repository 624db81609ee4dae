import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';
import { createUserWithEmailAndPassword } from 'firebase/auth';

import { seedOrganization } from '../../dev/seed/seedOrganization';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { getInvitedUserId } from '../../functions/src/users/accounts';
import { admin } from '../support/admin';
import { countQueuedMails, waitForMail } from '../support/mailbox';
import {
  createUniqueEmail,
  fetchLinkDocument,
  fetchLinkLifetimeHours,
  fetchSession,
  submitPasswordForm,
  waitForPasswordLink,
} from '../support/passwordLinks';
import { signInDevice } from '../support/testClient';
import { createTestDevice } from '../support/testDevice';

let seeded;
let commands;
let invitation;

beforeEach(async () => {
  seeded = await seedOrganization(admin);
  ({ commands } = await signInDevice(seeded.users.admin));
  invitation = { name: 'Lena Vogt', email: createUniqueEmail(), phone: null, role: 'manager' };
});

async function inviteUser() {
  const { userId } = await commands.execute('inviteUser', invitation);
  return { userId, link: await waitForPasswordLink(invitation.email) };
}

describe('inviteUser', () => {
  test('gives the invited user the role and the organization', async () => {
    await submitPasswordForm((await inviteUser()).link);

    const { user, hasStaleClaims } = await fetchSession(invitation.email, TEST_PASSWORD);

    expect(user).toMatchObject({ name: 'Lena Vogt', role: 'manager', orgId: seeded.organization.id });
    expect(hasStaleClaims).toBe(false);
  });

  describe('in a German organization', () => {
    beforeEach(() => seeded.database.organizationRef.set({ language: 'de' }, { merge: true }));

    test('writes the mail in German', async () => {
      await inviteUser();

      expect((await waitForMail(invitation.email)).subject).toBe(
        'Ihre Einladung zu Keyround von Lindenhof Housing',
      );
    });

    test('shows the password page in German', async () => {
      const { link } = await inviteUser();

      expect(await (await fetch(link)).text()).toContain('Passwort festlegen');
    });
  });

  test('queues one mail for a repeated opId', async () => {
    const opId = randomUUID();
    await commands.execute('inviteUser', invitation, opId);
    await commands.execute('inviteUser', invitation, opId);

    expect(await countQueuedMails(seeded)).toBe(1);
  });

  test('completes an invitation that was interrupted after the account was created', async () => {
    const uid = getInvitedUserId(seeded.organization.id, invitation.email);
    await admin.auth.createUser({ uid, email: invitation.email });

    expect(await commands.execute('inviteUser', invitation)).toEqual({ userId: uid });
  });

  test('refuses an invited address in another spelling', async () => {
    await commands.execute('inviteUser', invitation);
    const email = ` ${invitation.email.toUpperCase()} `;

    await expect(commands.execute('inviteUser', { ...invitation, email })).rejects.toMatchObject({
      code: 'already_exists',
    });
  });

  test('refuses an address of another organization, whose user keeps their access', async () => {
    const other = await seedOrganization(admin);
    const { email } = other.users.worker;

    await expect(commands.execute('inviteUser', { ...invitation, email })).rejects.toMatchObject({
      code: 'other_organization',
    });
    expect((await fetchSession(email, TEST_PASSWORD)).organization.id).toBe(other.organization.id);
  });

  test('gives no access to a self-registered account with the address', async () => {
    const registrant = createTestDevice();
    await createUserWithEmailAndPassword(registrant.connection.auth, invitation.email, 'registrant-password');

    const { userId } = await commands.execute('inviteUser', invitation);

    expect(userId).not.toBe(registrant.connection.auth.currentUser.uid);
    await expect(fetchSession(invitation.email, 'registrant-password')).rejects.toMatchObject({
      code: 'invalid_credentials',
    });
  });
});

describe('resendInvitation', () => {
  test('queues one further mail for a repeated opId', async () => {
    const { userId } = await commands.execute('inviteUser', invitation);
    const opId = randomUUID();

    await commands.execute('resendInvitation', { userId }, opId);
    await commands.execute('resendInvitation', { userId }, opId);

    expect(await countQueuedMails(seeded)).toBe(2);
  });

  test('refuses a deactivated user', async () => {
    const { userId } = await commands.execute('inviteUser', invitation);
    await commands.execute('changeUser', { userId, changes: { active: false } });

    await expect(commands.execute('resendInvitation', { userId })).rejects.toMatchObject({
      code: 'assignee_inactive',
    });
  });
});

describe('the link in an invitation', () => {
  test('is valid for seven days', async () => {
    const { userId } = await commands.execute('inviteUser', invitation);

    expect(await fetchLinkLifetimeHours(userId)).toBe(168);
  });

  test('still works after it was opened', async () => {
    const { link } = await inviteUser();
    await fetch(link);

    expect((await submitPasswordForm(link)).status).toBe(200);
  });

  test('sets a password only once', async () => {
    const { link } = await inviteUser();
    await submitPasswordForm(link);

    expect((await submitPasswordForm(link, 'another-password')).status).toBe(410);
  });

  test('is refused after its expiry', async () => {
    const { userId, link } = await inviteUser();
    await (await fetchLinkDocument(userId)).ref.update({ expiresAt: Timestamp.fromMillis(Date.now() - 1) });

    expect((await submitPasswordForm(link)).status).toBe(410);
  });

  test('stays revoked when a deactivated user is reactivated', async () => {
    const { userId, link } = await inviteUser();
    await commands.execute('changeUser', { userId, changes: { active: false } });
    await commands.execute('changeUser', { userId, changes: { active: true } });

    expect((await submitPasswordForm(link)).status).toBe(410);
  });

  test.each([
    ['The password needs at least 10 characters.', '123456789', '123456789'],
    ['The password can have up to 200 characters.', 'a'.repeat(201), 'a'.repeat(201)],
    ['The two passwords differ.', 'first-password', 'second-password'],
  ])('answers an invalid password with "%s"', async (expectedMessage, password, confirmation) => {
    const response = await submitPasswordForm((await inviteUser()).link, password, confirmation);

    expect(response.status).toBe(400);
    expect(await response.text()).toContain(expectedMessage);
  });
});
