import { addDays, toCalendarDate } from '@/domain/calendarDate';
import { getWeekStart } from '@/domain/time/periods';

import type { AdminServices } from '../../../functions/src/initializeAdmin';
import { STAIRWELL_INSPECTION } from '../../seed/inspectionTemplate';
import { seedOrganization, type SeededOrganization } from '../../seed/seedOrganization';
import { seedProcess } from '../../seed/seedProcess';
import { seedProperty, seedTemplate } from '../../seed/seedRecords';
import { seedTimeEntries, type TimeEntrySeed } from '../../seed/seedTimeEntries';
import type { ScenarioContext } from '../scenarioContext';

const HOUR_MS = 3_600_000;

async function seedWorkWeeks(admin: AdminServices): Promise<SeededOrganization & { processId: string }> {
  const seeded = await seedOrganization(admin);
  const inspection = await seedProcess(seeded, {
    template: await seedTemplate(seeded, STAIRWELL_INSPECTION),
    propertyId: (await seedProperty(seeded)).id,
  });
  const winterService = await seedProcess(seeded, {
    template: await seedTemplate(seeded, {
      ...STAIRWELL_INSPECTION,
      kind: 'winter_service',
      title: 'Winter service',
    }),
    propertyId: (await seedProperty(seeded, { street: 'Kastanienallee 27' })).id,
  });
  const today = toCalendarDate(Date.now());
  const dates = [-7, -6, -5, -4, -3, 0, 1, 2, 3, 4]
    .map((dayOffset) => addDays(getWeekStart(today), dayOffset))
    .filter((date) => date < today);
  const seeds = dates.flatMap((date, dayIndex): TimeEntrySeed[] => [
    { start: `${date}T05:45`, end: `${date}T07:20`, processId: winterService.id },
    {
      start: `${date}T08:00`,
      end: `${date}T1${(dayIndex * 3) % 5}:45`,
      breakMin: 30,
      processId: inspection.id,
    },
  ]);
  await seedTimeEntries(seeded, [
    ...seeds,
    { start: `${today}T05:30`, end: `${today}T07:10`, processId: winterService.id },
    { start: `${today}T07:00`, end: `${today}T07:45`, note: 'Collected road salt' },
    ...seeds.slice(3).map((seed) => ({ ...seed, userId: seeded.users.secondWorker.id })),
    { start: Date.now(), end: null, userId: seeded.users.secondWorker.id },
  ]);
  return { ...seeded, processId: inspection.id };
}

async function captureEntryForm({ t, press, fillField, capture }: ScenarioContext): Promise<void> {
  async function pickTime(label: string, timeOfDay: string): Promise<void> {
    await press(label);
    await fillField('Picker value', timeOfDay);
    await press(t('common.done'));
  }
  await press(t('time.entry.add'));
  await pickTime(t('time.fields.startTime'), '07:30');
  await pickTime(t('time.fields.endTime'), '06:00');
  await press(t('common.save'));
  await capture('entry-error');
  await pickTime(t('time.fields.endTime'), '09:00');
  await press(t('common.save'));
  await capture('overlap');
  await press(t('time.entry.saveAnyway'));

  await press(/07:30/);
  await capture('entry');
  await press(t('time.entry.delete'));
  await capture('delete');
  await press(t('common.delete'));
}

async function captureTeam({ t, press, capture, setOffline }: ScenarioContext): Promise<void> {
  await press(t('common.tabs.time'), 'tab');
  await capture('empty');
  await press(new RegExp(t('time.team.title')));
  await capture('team', 'Jonas Weber');
  await press(/Jonas Weber/);
  await capture('team-person');
  await press(t('common.close'));
  await press(t('time.export.action'));
  await capture('team-export', t('time.export.body'));
  await press(t('time.export.share'));
  await press(t('time.month.next'));
  await capture('team-empty', t('time.team.emptyTitle'));
  await setOffline(true);
  await capture('team-offline', t('time.team.failedTitle'));
}

export default async function captureTime(context: ScenarioContext): Promise<void> {
  const { admin, page, t, signIn, openApp, press, scrollToText, capture } = context;
  const seeded = await seedWorkWeeks(admin);
  await seedTimeEntries(seeded, [
    { start: Date.now() - 19.2 * HOUR_MS, end: null, processId: seeded.processId },
  ]);
  await signIn(seeded.users.worker);
  await press(t('time.timer.stop'));
  await capture('long-timer');
  await press(t('common.save'));
  await press(t('common.edit'));
  await press(t('time.entry.delete'));
  await press(t('common.delete'));

  await press(t('common.tabs.time'), 'tab');
  await capture('week');
  await captureEntryForm(context);
  await press(t('time.timer.start'));
  await capture('choose-process');
  await press('Mühlenstraße 4', 'radio');
  await press(t('time.week.previous'));
  await capture('running');
  await press(t('common.tabs.tasks'), 'tab');
  await capture('banner');
  await press(t('time.timer.runningFor', { title: 'Mühlenstraße 4' }));
  await scrollToText(t('time.process.title'));
  await capture('process');
  await press(t('time.timer.stop'));
  await capture('process-stopped');

  await openApp('/team-time');
  await capture('team-forbidden', t('common.forbidden.title'));
  await press(t('common.back'));
  await press(t('common.tabs.settings'), 'tab');
  await press(t('settings.signOut.action'));
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('settings.signOut.action') })
    .click();
  await page.getByLabel(t('auth.email'), { exact: true }).waitFor();
  await signIn(seeded.users.manager);
  await captureTeam(context);
}
