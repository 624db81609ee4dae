import { seedOrganization } from '../../seed/seedOrganization';
import type { ScenarioContext } from '../scenarioContext';

export default async function captureCrash(context: ScenarioContext): Promise<void> {
  const { admin, page, t, signIn, press, capture } = context;
  const { database, users } = await seedOrganization(admin);
  // The profile card cannot render a user without a name.
  await admin.firestore.doc(database.getCollection('users').doc(users.worker.id).path).update({ name: null });
  await signIn(users.worker);
  // React logs the expected error, which would fail the scenario and open the development overlay.
  await page.evaluate('console.error = () => {}');
  await press(t('common.tabs.settings'), 'tab');
  await capture('recovery', t('diagnostics.crash.title'));
}
