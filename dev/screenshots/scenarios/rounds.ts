import { getStarterTemplate } from '@/domain/templates/starters';

import { seedDefect } from '../../seed/seedDefects';
import { seedOrganization } from '../../seed/seedOrganization';
import { seedProperty, seedTemplate } from '../../seed/seedRecords';
import type { ScenarioContext } from '../scenarioContext';

const WINTER_SERVICE = getStarterTemplate('winterService', 'en');
const STREETS = ['Florastraße 12', 'Mühlenstraße 4', 'Parkstraße 31', 'Wollankstraße 108'];
/** Enough further properties to make their picker searchable. */
const OTHER_STREETS = [
  'Zehdenicker Straße 1',
  'Zehdenicker Straße 3',
  'Zehdenicker Straße 5',
  'Zionskirchplatz 2',
  'Zossener Straße 9',
];

async function captureSchedule(context: ScenarioContext, assigneeName: string): Promise<void> {
  const { t, press, pressByPrefix, selectOption, scrollToText, capture } = context;
  await press(t('overview.title'));
  await pressByPrefix(t('schedules.title'));
  await capture('no-schedules');
  await press(t('schedules.newSchedule'));
  await selectOption(t('processes.fields.template'), WINTER_SERVICE.title);
  await press(t('processes.fields.properties'));
  await capture('properties');
  for (const street of STREETS) await press(street, 'checkbox');
  await press(t('common.done'));
  await selectOption(t('processes.fields.assignee'), assigneeName);
  await scrollToText(t('schedules.editor.repeats'));
  await capture('schedule-editor');
  await press(t('schedules.frequency.on_demand'), 'radio');
  await press(t('schedules.editor.moveUp', { name: 'Wollankstraße 108' }));
  await capture('schedule-order');
  await press(t('common.save'));
  await capture('schedules', t('schedules.editor.saved'));
  await press(t('common.back'));
  await press(t('common.back'));
}

async function captureRound(context: ScenarioContext): Promise<void> {
  const { page, t, setOffline, press, pressByPrefix, waitForText, capture } = context;
  const { title } = WINTER_SERVICE;
  async function recordSite(site: string): Promise<void> {
    await page.mouse.move(160, 300);
    await page.mouse.wheel(0, 3000);
    await press(t('schedules.round.record', { site, answer: 'Cleared and gritted' }));
  }

  await press(t('schedules.round.startNamed', { title }));
  await capture('start-dialog');
  await press(t('schedules.round.start'));
  await press('Weather: Black ice', 'radio');
  await capture('conditions');
  await recordSite('Florastraße 12');
  await waitForText(t('terms.status.submitted'));
  await waitForText(t('schedules.round.openDefects', { count: 1 }));
  await setOffline(true);
  await press(t('common.back'));
  await capture('tasks');
  await pressByPrefix(title);
  await recordSite('Mühlenstraße 4');
  await capture('sites');
  for (const street of STREETS.slice(2)) await recordSite(street);
  await capture('complete-offline', t('schedules.round.remainder'));
  await setOffline(false);
}

/** A winter round, from its schedule to its approval. */
export default async function captureRounds(context: ScenarioContext): Promise<void> {
  const { admin, t, signIn, press, capture } = context;
  const seeded = await seedOrganization(admin);
  await seedTemplate(seeded, WINTER_SERVICE);
  for (const street of [...STREETS, ...OTHER_STREETS]) {
    const { id: propertyId } = await seedProperty(seeded, { street, name: street });
    if (street === 'Parkstraße 31') await seedDefect(seeded, { propertyId, processId: 'earlier' });
  }
  await signIn(seeded.users.manager);
  await captureSchedule(context, seeded.users.manager.name);
  await captureRound(context);

  const count = STREETS.length;
  await capture('received', t('schedules.round.review', { count }));
  await press(t('schedules.round.review', { count }));
  await press(t('overview.review.selectAll', { count }), 'checkbox');
  await press(t('overview.review.approve', { count }));
  await press(t('processes.actions.approve'));
  await capture('approved', t('overview.review.approved', { count }));
}
