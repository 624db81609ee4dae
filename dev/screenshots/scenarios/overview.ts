import dayjs from 'dayjs';

import { toCalendarDate } from '@/domain/calendarDate';
import type { ProcessStatus } from '@/domain/processes/process';
import { getStarterTemplate } from '@/domain/templates/starters';

import { createSampleAnswers } from '../../seed/sampleAnswers';
import { seedOrganization, seedRows, type SeededOrganization } from '../../seed/seedOrganization';
import { seedAnswers, seedProcess } from '../../seed/seedProcess';
import { seedProperty, seedTemplate, seedUnit } from '../../seed/seedRecords';
import type { ScenarioContext } from '../scenarioContext';

const VISITS: Record<string, [dayOffset: number, status: ProcessStatus][]> = {
  'Florastraße 12': [
    [-30, 'approved'],
    [-23, 'approved'],
    [-22, 'assigned'],
    [-16, 'cancelled'],
    [-15, 'approved'],
    [-8, 'approved'],
    [-1, 'submitted'],
  ],
  'Parkstraße 31': [
    [-15, 'approved'],
    [-9, 'approved'],
    [-8, 'approved'],
    [-1, 'submitted'],
  ],
  'Wollankstraße 108': [
    [-8, 'approved'],
    [-2, 'submitted'],
  ],
};

async function seedWinterSeason(seeded: SeededOrganization): Promise<void> {
  const template = await seedTemplate(seeded, getStarterTemplate('winterService', 'en'));
  for (const [street, visits] of Object.entries(VISITS)) {
    const { id: propertyId } = await seedProperty(seeded, { street, name: street });
    await seedUnit(seeded, { propertyId, occupied: false });
    for (const [dayOffset, status] of visits) {
      const createdAt = dayjs().add(dayOffset, 'day').hour(4).valueOf();
      const process = await seedProcess(seeded, {
        template,
        propertyId,
        status,
        createdAt,
        dueDate: toCalendarDate(createdAt),
      });
      await seedAnswers(seeded, process, { weather: 'Snow', temperature: -3, action: 'Cleared and gritted' });
      if (street !== 'Parkstraße 31') continue;
      const gps = { status: 'unavailable', reason: 'no_fix' } as const;
      const history = process.history.map((event) => (event.type === 'submit' ? { ...event, gps } : event));
      await seedRows(seeded, 'processes', [{ ...process, history }]);
    }
  }
}

async function seedCheckWithDefects(seeded: SeededOrganization): Promise<void> {
  const process = await seedProcess(seeded, {
    template: await seedTemplate(seeded, getStarterTemplate('safetyCheck', 'en')),
    propertyId: (await seedProperty(seeded)).id,
    status: 'submitted',
    createdAt: dayjs().add(-3, 'day').hour(9).valueOf(),
  });
  await seedAnswers(seeded, process, createSampleAnswers('safetyCheck', 'en').values);
}

export default async function captureOverview({
  admin,
  page,
  t,
  signIn,
  setOffline,
  press,
  capture,
}: ScenarioContext): Promise<void> {
  const seeded = await seedOrganization(admin);
  await Promise.all([seedWinterSeason(seeded), seedCheckWithDefects(seeded)]);
  await signIn(seeded.users.manager);
  await capture('tasks');
  await press(t('overview.title'));
  await capture('counts');
  for (const list of ['overdue', 'vacant'] as const) {
    await press(new RegExp(`^${t(`overview.counts.${list}`)}:`));
    await capture(list);
    await press(t('common.back'));
  }

  await press(`${t('overview.counts.review')}: 4`);
  await press(t('overview.review.selectAll', { count: 3 }), 'checkbox');
  await capture('review');
  await press(t('overview.review.approve', { count: 3 }));
  await capture('review-dialog');
  await press(t('common.cancel'));
  await press(t('common.back'));

  await press(new RegExp(`^${t('overview.log.title')}`));
  await press(t('tasks.filters.property'));
  await press('Florastraße 12', 'radio');
  await press(t('overview.log.create'));
  await capture('log-form');
  await press(t('tasks.filters.kind'));
  await press(t('terms.kind.safety'), 'radio');
  await press(t('overview.log.create'));
  await page.getByText(t('overview.log.emptyTitle')).waitFor();
  await capture('log-empty');
  await press(t('overview.log.change'));
  await press(t('tasks.filters.kind'));
  await press(t('terms.kind.winter_service'), 'radio');
  await setOffline(true);
  await press(t('overview.log.create'));
  await page.getByText(t('overview.log.failedTitle')).waitFor();
  await capture('log-failed');
  await setOffline(false);
  await press(t('common.retry'));
  await page.getByText('PDF', { exact: true }).waitFor();
  await capture('log');
}
