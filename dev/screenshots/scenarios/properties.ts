import { toCalendarDate } from '@/domain/calendarDate';

import { STAIRWELL_INSPECTION } from '../../seed/inspectionTemplate';
import { seedDemoCompany } from '../../seed/seedDemoCompany';
import { seedProcess } from '../../seed/seedProcess';
import { seedTemplate } from '../../seed/seedRecords';
import type { ScenarioContext } from '../scenarioContext';

const DAY_MS = 86_400_000;

export default async function captureProperties(context: ScenarioContext): Promise<void> {
  const { admin, t, signIn, openApp, setOffline, press, fillField, scrollToText, capture } = context;
  const seeded = await seedDemoCompany(admin);
  const template = await seedTemplate(seeded, STAIRWELL_INSPECTION);
  for (const daysAgo of [30, 60, 90]) {
    const createdAt = Date.now() - daysAgo * DAY_MS;
    const dueDate = toCalendarDate(createdAt);
    await seedProcess(seeded, { template, propertyId: 'muehlen', status: 'approved', createdAt, dueDate });
  }
  const historyTitle = new RegExp(`^${t('properties.history.title')}$`);

  await signIn(seeded.users.admin);
  await press(t('common.tabs.properties'), 'tab');
  await capture('list');
  await fillField(t('properties.search'), 'no such street');
  await capture('no-match');
  await fillField(t('properties.search'), 'muhlenstr 4');
  await press(/Mühlenstraße 4/);
  await capture('detail');
  await scrollToText(historyTitle);
  await capture('detail-cards');
  await press(t('properties.history.showAll'));
  await capture('history');
  await press(t('common.back'));

  await press(t('properties.showAllUnits', { unitCount: 10 }));
  await capture('units');
  await press(/^Flat 3/);
  await capture('unit');
  await scrollToText(new RegExp(`^${t('properties.meters.title')}$`));
  await capture('unit-meters');
  await press(t('common.back'));

  await setOffline(true);
  await press(/^Flat 2/);
  await scrollToText(historyTitle);
  await capture('unit-offline');
  await openApp('/properties/unknown');
  await capture('missing', t('properties.missingRecord.title'));
}
