import { getStarterTemplate } from '@/domain/templates/starters';

import { seedOrganization } from '../../seed/seedOrganization';
import { seedProperty, seedTemplate } from '../../seed/seedRecords';
import type { ScenarioContext } from '../scenarioContext';

const STREETS = ['Florastraße 12', 'Mühlenstraße 4', 'Parkstraße 31', 'Wollankstraße 108'];

export default async function captureRounds({
  admin,
  page,
  t,
  signIn,
  setOffline,
  press,
  capture,
}: ScenarioContext): Promise<void> {
  const seeded = await seedOrganization(admin);
  const { title } = await seedTemplate(seeded, getStarterTemplate('winterService', 'en'));
  for (const street of STREETS) await seedProperty(seeded, { street, name: street });
  await signIn(seeded.users.manager);

  await press(t('processes.newProcess'));
  await press(new RegExp(`^${t('schedules.title')}`));
  await capture('no-schedules');
  await press(t('schedules.newSchedule'));
  await press(t('processes.fields.template'));
  await press(title, 'radio');
  await press(t('processes.fields.properties'));
  for (const street of STREETS) await press(street, 'checkbox');
  await press(t('common.done'));
  await press(t('processes.fields.assignee'));
  await press(seeded.users.manager.name, 'radio');
  await capture('schedule-editor');
  await press(t('schedules.frequency.on_demand'), 'radio');
  await press(t('schedules.editor.moveUp', { name: 'Wollankstraße 108' }));
  await capture('schedule-order');
  await press(t('common.save'));
  await page.getByText(t('schedules.editor.saved')).waitFor();
  await capture('schedules');
  await press(t('common.back'));
  await press(t('common.back'));

  await setOffline(true);
  await press(t('schedules.round.startNamed', { title }));
  await capture('start-dialog');
  await press(t('schedules.round.start'));
  await press('Weather: Black ice', 'radio');
  await capture('conditions');
  const recordSite = (site: string): Promise<void> =>
    press(t('schedules.round.record', { site, answer: 'Cleared and gritted' }));
  await recordSite('Florastraße 12');
  await page.getByText(t('terms.status.submitted')).waitFor();
  await press(t('common.back'));
  await capture('tasks');
  await press(new RegExp(`^${title}`));
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 3000);
  await recordSite('Mühlenstraße 4');
  await capture('sites');
  for (const street of STREETS.slice(2)) await recordSite(street);
  await page.getByText(t('schedules.round.remainder')).waitFor();
  await capture('complete-offline');
}
