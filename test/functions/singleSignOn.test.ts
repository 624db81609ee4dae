import { doc, getDoc } from 'firebase/firestore/lite';

import { getFunctionsOrigin, LOOPBACK_HOST } from '../../dev/backend/addresses';
import { seedOrganization, seedRows } from '../../dev/seed/seedOrganization';
import { createTestIdentity } from '../../dev/testLogins';
import { admin } from '../support/admin';
import { createUniqueEmail } from '../support/passwordLinks';
import { signInDevice } from '../support/testClient';
import { createTestDevice } from '../support/testDevice';

const APP_URL = 'keyround://sso-callback';

let seeded;
let worker;

beforeEach(async () => {
  seeded = await seedOrganization(admin);
  worker = seeded.users.worker;
});

/** Runs an attempt up to the point where the browser has returned to the app. */
async function authorizeIdentity(identity) {
  const device = createTestDevice();
  device.links.identity = identity;
  const { authorizationUrl, checks } = await device.authenticator.beginSingleSignOn(APP_URL);
  return { device, checks, callbackUrl: await device.links.openAuthSession(authorizationUrl, APP_URL) };
}

/** Returns the uid that is signed in afterwards, or the refusal code. */
function completeAttempt({ device, callbackUrl, checks }) {
  return device.authenticator.completeSingleSignOn(callbackUrl, checks).then(
    () => device.connection.auth.currentUser.uid,
    (error) => error.code,
  );
}

async function signInWithIdentity(identity) {
  return completeAttempt(await authorizeIdentity(identity));
}

test('an invited user signs in without ever setting a password', async () => {
  const email = createUniqueEmail();
  const { commands } = await signInDevice(seeded.users.admin);
  const { userId } = await commands.execute('inviteUser', {
    name: 'Lena Vogt',
    email,
    phone: null,
    role: 'worker',
  });

  expect(await signInWithIdentity(createTestIdentity(email))).toBe(userId);
});

test('the address is matched regardless of case', async () => {
  expect(await signInWithIdentity(createTestIdentity(worker.email.toUpperCase()))).toBe(worker.id);
});

test('the address may come from the UserInfo endpoint', async () => {
  const userInfoClaims = { email: worker.email, email_verified: true };

  expect(await signInWithIdentity({ idTokenClaims: { sub: worker.id }, userInfoClaims })).toBe(worker.id);
});

test('xms_edov verifies an address in place of email_verified', async () => {
  expect(
    await signInWithIdentity(createTestIdentity(worker.email, { email_verified: undefined, xms_edov: true })),
  ).toBe(worker.id);
});

describe('no token is issued for', () => {
  test('an uninvited identity', async () => {
    expect(await signInWithIdentity(createTestIdentity(createUniqueEmail()))).toBe('identity_uninvited');
  });

  test('an address that is on an Auth account but was not invited', async () => {
    const email = createUniqueEmail();
    await admin.auth.updateUser(worker.id, { email });

    expect(await signInWithIdentity(createTestIdentity(email))).toBe('identity_uninvited');
  });

  test.each([false, 'false', undefined])('an identity whose email_verified is %p', async (claim) => {
    expect(await signInWithIdentity(createTestIdentity(worker.email, { email_verified: claim }))).toBe(
      'identity_unverified',
    );
  });

  test('a deactivated user', async () => {
    await seedRows(seeded, 'users', [{ ...worker, active: false }]);

    expect(await signInWithIdentity(createTestIdentity(worker.email))).toBe('user_inactive');
  });

  test.each([{ aud: 'another-client' }, { iss: 'https://issuer.example' }, { exp: 1 }])(
    'an ID token with %j',
    async (claims) => {
      expect(await signInWithIdentity(createTestIdentity(worker.email, claims))).toBe(
        'single_sign_on_failed',
      );
    },
  );

  test.each(['codeVerifier', 'state', 'nonce'])('a callback with the %s of another attempt', async (name) => {
    const attempt = await authorizeIdentity(createTestIdentity(worker.email));
    const otherAttempt = await attempt.device.authenticator.beginSingleSignOn(APP_URL);
    const checks = { ...attempt.checks, [name]: otherAttempt.checks[name] };

    expect(await completeAttempt({ ...attempt, checks })).toBe('single_sign_on_failed');
  });
});

describe('the identity that is bound at first use', () => {
  beforeEach(() => signInWithIdentity(createTestIdentity(worker.email, { sub: worker.id })));

  test('signs in again', async () => {
    expect(await signInWithIdentity(createTestIdentity(worker.email, { sub: worker.id }))).toBe(worker.id);
  });

  test('excludes another subject with the same address', async () => {
    expect(await signInWithIdentity(createTestIdentity(worker.email))).toBe('identity_mismatch');
  });

  test("cannot sign in with a colleague's address", async () => {
    expect(await signInWithIdentity(createTestIdentity(seeded.users.admin.email, { sub: worker.id }))).toBe(
      'identity_mismatch',
    );
  });

  test('is released by a deactivation', async () => {
    const { commands } = await signInDevice(seeded.users.admin);
    await commands.execute('changeUser', { userId: worker.id, changes: { active: false } });
    await commands.execute('changeUser', { userId: worker.id, changes: { active: true } });

    expect(await signInWithIdentity(createTestIdentity(worker.email))).toBe(worker.id);
  });

  test('is unreadable for an admin', async () => {
    const { connection } = await signInDevice(seeded.users.admin);

    await expect(getDoc(doc(connection.firestore, 'identityBindings', worker.id))).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});

test('an attempt cannot begin with the URL of another app', async () => {
  await expect(
    createTestDevice().authenticator.beginSingleSignOn('other://sso-callback'),
  ).rejects.toMatchObject({ code: 'single_sign_on_failed' });
});

test('redirectToApp forwards no code to another app', async () => {
  const state = `random.${Buffer.from('other://sso-callback').toString('base64url')}`;

  const response = await fetch(`${getFunctionsOrigin(LOOPBACK_HOST)}/redirectToApp?code=1&state=${state}`, {
    redirect: 'manual',
  });

  expect(response.status).toBe(400);
});
