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

async function captureReview({ t, press, capture }: ScenarioContext): Promise<void> {
  await press(`${t('overview.counts.review')}: 4`);
  await press(t('overview.review.selectAll', { count: 3 }), 'checkbox');
  await capture('review');
  await press(t('overview.review.approve', { count: 3 }));
  await capture('review-dialog');
  await press(t('common.cancel'));
  await press(t('common.back'));
}

async function captureLog(context: ScenarioContext): Promise<void> {
  const { t, setOffline, press, pressByPrefix, selectOption, capture } = context;
  await pressByPrefix(t('overview.log.title'));
  await selectOption(t('tasks.filters.property'), 'Florastraße 12');
  await press(t('overview.log.create'));
  await capture('log-form');
  await selectOption(t('tasks.filters.kind'), t('terms.kind.safety'));
  await press(t('overview.log.create'));
  await capture('log-empty', t('overview.log.emptyTitle'));
  await press(t('overview.log.change'));
  await capture('log-retained-selection', 'Florastraße 12');
  await selectOption(t('tasks.filters.kind'), t('terms.kind.winter_service'));
  await setOffline(true);
  await press(t('overview.log.create'));
  await capture('log-failed', t('overview.log.failedTitle'));
  await setOffline(false);
  await press(t('common.retry'));
  await capture('log', /^PDF$/);
}

export default async function captureOverview(context: ScenarioContext): Promise<void> {
  const { admin, t, signIn, press, pressByPrefix, scrollToText, capture } = context;
  const seeded = await seedOrganization(admin);
  await Promise.all([seedWinterSeason(seeded), seedCheckWithDefects(seeded)]);
  await signIn(seeded.users.manager);
  await press(t('overview.title'));
  await capture('counts');
  await scrollToText(t('overview.chart.caption'));
  await capture('chart');
  for (const list of ['overdue', 'vacant'] as const) {
    await pressByPrefix(`${t(`overview.counts.${list}`)}:`);
    await capture(list);
    await press(t('common.back'));
  }
  await captureReview(context);
  await captureLog(context);
}
