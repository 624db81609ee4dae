import { findLanguage } from '@/i18n/createI18n';

import { createPasswordToken } from '../../../functions/src/users/passwordLinks';
import { getFunctionsOrigin, LOOPBACK_HOST } from '../../backend/addresses';
import { seedOrganization } from '../../seed/seedOrganization';
import { addTestIdentity, createTestIdentity, TEST_PASSWORD } from '../../testLogins';
import type { ScenarioContext } from '../scenarioContext';

async function capturePasswordSignIn(
  { page, t, openApp, setOffline, press, capture }: ScenarioContext,
  email: string,
): Promise<void> {
  await openApp();
  await page.getByRole('button', { name: t('auth.singleSignOn') }).waitFor();
  await capture('sign-in');
  await press(t('auth.signIn'));
  await capture('missing-input');

  await page.getByLabel(t('auth.email'), { exact: true }).fill(email);
  await page.getByLabel(t('auth.password'), { exact: true }).fill('wrong-password');
  await press(t('auth.signIn'));
  await page.getByText(t('auth.errors.invalid_credentials')).waitFor();
  await capture('wrong-password');

  await setOffline(true);
  await press(t('auth.signIn'));
  await page.getByText(t('auth.unreachable.title')).waitFor();
  await capture('offline');
  await setOffline(false);

  await press(t('auth.forgotPassword'));
  await capture('forgot-password');
  await press(t('auth.reset.send'));
  await page.getByText(t('auth.reset.sentTitle')).waitFor();
  await capture('forgot-password-sent');
  await press(t('auth.reset.backToSignIn'));
}

async function captureSingleSignOn(
  { page, t, press, capture }: ScenarioContext,
  email: string,
): Promise<void> {
  const [firstPopup] = await Promise.all([page.waitForEvent('popup'), press(t('auth.singleSignOn'))]);
  await firstPopup.getByRole('link', { name: 'Not invited' }).click();
  await page.getByText(t('sync.errors.identity_uninvited')).waitFor();
  await capture('single-sign-on-refused');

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
  await page.getByText(t('auth.expired.body')).waitFor();
  await capture('expired-session');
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
