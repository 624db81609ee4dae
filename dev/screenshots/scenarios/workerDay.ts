import { seedDemoCompany } from '../../seed/seedDemoCompany';
import type { ScenarioContext } from '../scenarioContext';

/** What the worker of the demo company sees after `npm run dev`. */
export default async function captureWorkerDay({
  admin,
  t,
  signIn,
  openApp,
  pressByPrefix,
  capture,
}: ScenarioContext): Promise<void> {
  await signIn((await seedDemoCompany(admin)).users.worker);
  for (const tabName of ['properties', 'messages', 'time', 'settings', 'tasks'] as const) {
    await pressByPrefix(t(`common.tabs.${tabName}`), 'tab');
    await capture(tabName);
  }
  await openApp('/overview');
  await capture('forbidden', t('common.forbidden.title'));
}
