import { seedDemoCompany } from '../../seed/seedDemoCompany';
import type { ScenarioContext } from '../scenarioContext';

export default async function captureTasks(context: ScenarioContext): Promise<void> {
  const { admin, t, signIn, setOffline, press, pressByPrefix, fillField, capture } = context;
  await signIn((await seedDemoCompany(admin)).users.admin);
  await capture('all');

  await press(t('common.filters'));
  await press(t('terms.kind.inspection'), 'checkbox');
  await capture('filters');
  await press(t('common.reset'));
  await press(t('common.close'));

  await fillField(t('tasks.search'), 'no such street');
  await capture('no-match');
  await press(t('common.reset'));

  await pressByPrefix(t('tasks.views.review'), 'radio');
  await capture('to-review');
  await setOffline(true);
  await press(t('tasks.views.mine'), 'radio');
  await capture('empty');
}
