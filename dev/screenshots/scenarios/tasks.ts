import { seedDemoCompany } from '../../seed/seedDemoCompany';
import type { ScenarioContext } from '../scenarioContext';

export default async function captureTasks({
  admin,
  page,
  t,
  signIn,
  press,
  capture,
}: ScenarioContext): Promise<void> {
  const { users } = await seedDemoCompany(admin);
  await signIn(users.admin);
  await capture('all');

  await press(t('common.filters'));
  await press(t('terms.kind.inspection'), 'checkbox');
  await capture('filters');
  await press(t('common.reset'));
  await press(t('common.close'));

  await page.getByLabel(t('tasks.search')).fill('no such street');
  await capture('no-match');
  await press(t('common.reset'));

  await press(new RegExp(`^${t('tasks.views.review')}`), 'radio');
  await capture('to-review');
  await press(t('tasks.views.mine'), 'radio');
  await capture('empty');
}
