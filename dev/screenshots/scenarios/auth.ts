import { findLanguage } from '@/i18n/createI18n';

import { createPasswordToken } from '../../../functions/src/users/passwordLinks';
import { getFunctionsOrigin, LOOPBACK_HOST } from '../../backend/addresses';
import { seedOrganization } from '../../seed/seedOrganization';
import { addTestIdentity, createTestIdentity, TEST_PASSWORD } from '../../testLogins';
import type { ScenarioContext } from '../scenarioContext';

async function capturePasswordSignIn(context: ScenarioContext, email: string): Promise<void> {
  const { t, openApp, setOffline, press, fillField, capture } = context;
  await openApp();
  await capture('sign-in', t('auth.singleSignOn'));
  await press(t('auth.signIn'));
  await capture('missing-input');

  await fillField(t('auth.email'), email);
  await fillField(t('auth.password'), 'wrong-password');
  await press(t('auth.signIn'));
  await capture('wrong-password', t('auth.errors.invalid_credentials'));

  await setOffline(true);
  await press(t('auth.signIn'));
  await capture('offline', t('auth.unreachable.title'));
  await setOffline(false);

  await press(t('auth.forgotPassword'));
  await capture('forgot-password');
  await press(t('auth.reset.send'));
  await capture('forgot-password-sent', t('auth.reset.sentTitle'));
  await press(t('auth.reset.backToSignIn'));
}

async function captureSingleSignOn(
  { page, t, press, capture }: ScenarioContext,
  email: string,
): Promise<void> {
  const [firstPopup] = await Promise.all([page.waitForEvent('popup'), press(t('auth.singleSignOn'))]);
  await firstPopup.getByRole('link', { name: 'Not invited' }).click();
  await capture('single-sign-on-refused', t('sync.errors.identity_uninvited'));

  const [secondPopup] = await Promise.all([page.waitForEvent('popup'), press(t('auth.singleSignOn'))]);
  await secondPopup.getByRole('heading').waitFor();
  const identityUrl = addTestIdentity(secondPopup.url(), createTestIdentity(email)).href;
  await secondPopup.evaluate((url) => location.assign(url), identityUrl);
  await page.getByRole('button', { name: t('sync.pill.synced'), exact: true }).waitFor();
}

async function captureExpiredSession({ page, t, openApp, press, capture }: ScenarioContext): Promise<void> {
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage))
      if (key.startsWith('firebase:authUser')) localStorage.removeItem(key);
  });
  await openApp();
  await press(t('sync.sessionExpired.action'));
  await capture('expired-session', t('auth.expired.body'));
}

async function capturePasswordPages({ page, capture }: ScenarioContext, token: string): Promise<void> {
  const link = `${getFunctionsOrigin(LOOPBACK_HOST)}/setPassword?token=${token}`;
  async function submitForm(confirmation: string): Promise<void> {
    await page.locator('[name=password]').fill(TEST_PASSWORD);
    await page.locator('[name=confirmation]').fill(confirmation);
    await page.getByRole('button').click();
  }

  await page.goto(link);
  await capture('web-form');
  await submitForm('another-password');
  await page.getByRole('alert').waitFor();
  await capture('web-mismatch');
  await submitForm(TEST_PASSWORD);
  await page.getByRole('link').waitFor();
  await capture('web-saved');
  await page.goto(link);
  await capture('web-link-used');
}

export default async function captureAuth(context: ScenarioContext): Promise<void> {
  const { admin, page } = context;
  const { users, database } = await seedOrganization(admin);
  const language = findLanguage([await page.evaluate(() => navigator.language)]);
  await database.organizationRef.set({ language }, { merge: true });

  await capturePasswordSignIn(context, users.worker.email);
  await captureSingleSignOn(context, users.worker.email);
  await captureExpiredSession(context);
  const token = await admin.firestore.runTransaction((transaction) =>
    Promise.resolve(createPasswordToken(admin.firestore, transaction, users.worker, 3_600_000)),
  );
  await capturePasswordPages(context, token);
}
