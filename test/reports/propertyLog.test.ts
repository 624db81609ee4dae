import { addDays, toCalendarDateIn } from '@/domain/calendarDate';
import { getDefectCheckKey } from '@/domain/defects/defectChecks';
import { getStarterTemplate } from '@/domain/templates/starters';
import { createLogRows } from '@/features/overview/log/createLogRows';
import { fetchPropertyLog } from '@/features/overview/log/fetchPropertyLog';
import { renderPropertyLog } from '@/features/overview/log/renderPropertyLog';
import { createI18n } from '@/i18n/createI18n';
import { FORMATTERS } from '@/i18n/formatters';
import { aggregatesEvicted } from '@/redux/database/actions';
import { UnreachableError } from '@/services/errors';

import { seedAnswers, seedProcess } from '../../dev/seed/seedProcess';
import { seedProperty, seedTemplate } from '../../dev/seed/seedRecords';
import { seedSchedule } from '../../dev/seed/seedSchedule';
import { CHECKLIST_FORM, LOOSE_HANDRAIL } from '../support/checklistForm';
import { createTestDefectCheck } from '../support/defectFactories';
import { getBodyText } from '../support/reportFactories';
import { OPTIONAL_FORM, seedInspection } from '../support/seedInspection';
import { createTestClient } from '../support/testClient';

const ENGLISH = { t: createI18n('en').t, formatters: FORMATTERS.en };

function fetchLog(client, { property, template }, { onProgress = () => undefined, ...range } = {}) {
  const query = {
    propertyId: property.id,
    kind: template.kind,
    firstDate: '2026-01-05',
    lastDate: '2026-01-08',
    ...range,
  };
  return fetchPropertyLog(client.device, client.session, query, {
    signal: new AbortController().signal,
    onProgress,
  });
}

describe('with a week of winter service', () => {
  let seeded;
  let log;

  beforeAll(async () => {
    seeded = await seedInspection(
      {
        id: 'monday',
        status: 'approved',
        dueDate: '2026-01-05',
        createdAt: Date.parse('2026-01-05T04:00+01:00'),
      },
      getStarterTemplate('winterService', 'en'),
    );
    await seedAnswers(seeded, seeded.process, {
      weather: 'Black ice',
      temperature: -4.5,
      action: 'Not possible',
      obstacleReason: '<b>Parked van</b>',
    });
    for (const fields of [
      { dueDate: '2026-01-04' },
      { dueDate: '2026-01-06' },
      { dueDate: '2026-01-07', status: 'submitted' },
      { dueDate: '2026-01-08', status: 'cancelled' },
      { dueDate: '2026-01-09' },
      { dueDate: '2026-01-06', propertyId: (await seedProperty(seeded)).id },
      { dueDate: '2026-01-06', template: await seedTemplate(seeded, OPTIONAL_FORM) },
    ]) {
      await seedProcess(seeded, { template: seeded.template, propertyId: seeded.property.id, ...fields });
    }
    log = await fetchLog(await createTestClient(seeded.users.manager), seeded);
  });

  test('the log marks each due date of the property, kind and range', () => {
    expect(log.entries.map(({ process, outcome }) => [process.dueDate, outcome])).toEqual([
      ['2026-01-05', 'on_time'],
      ['2026-01-06', 'missed'],
      ['2026-01-07', 'late'],
      ['2026-01-08', 'cancelled'],
    ]);
  });

  test('the CSV says who did what, when and where', () => {
    const [header, row] = createLogRows({ ...ENGLISH, log });

    expect(Object.fromEntries(header.map((title, index) => [title, row[index]]))).toMatchObject({
      'Due date': '2026-01-05',
      Result: 'On time',
      Status: 'Approved',
      'Carried out by': 'Jonas Weber',
      'Device time': '2026-01-05 05:34:00 +01:00',
      'Server time': '2026-01-05 05:34:00 +01:00',
      'Location (GPS)': '52.56712, 13.40558 (±8\u00a0m)',
      'Report no.': expect.stringMatching(/^\w{4}-\w{4}$/),
      Weather: 'Black ice',
      'Temperature (°C)': -4.5,
      Action: 'Not possible',
    });
  });

  test.each([
    '5 Jan 2026 On time Jonas Weber Device time: 5 Jan 2026, 05:34:00 UTC+01:00',
    'Weather Black ice',
    '<b>Parked van</b>',
    '6 Jan 2026 Missed Assigned to: Jonas Weber',
  ])('the PDF has the text "%s"', (expectedText) => {
    expect(getBodyText(renderPropertyLog({ ...ENGLISH, log }))).toContain(expectedText);
  });

  test('a connection lost while pulling answers yields no log', async () => {
    const client = await createTestClient(seeded.users.manager);
    const onProgress = () => client.device.network.setConnected(false);

    await expect(fetchLog(client, seeded, { onProgress })).rejects.toThrow(UnreachableError);
  });

  test('a record that leaves the device during the pull yields no log', async () => {
    const client = await createTestClient(seeded.users.manager);
    const onProgress = () => client.dispatch(aggregatesEvicted([{ kind: 'process', key: 'monday' }]));

    await expect(fetchLog(client, seeded, { onProgress })).rejects.toThrow(
      'processId (monday) is unavailable',
    );
  });
});

test.each([
  ['Stairs · Handrail: Loose', LOOSE_HANDRAIL],
  [
    'Handrail is loose · Still there',
    { [getDefectCheckKey('handrail')]: createTestDefectCheck('still_there') },
  ],
])('both formats list the defect "%s"', async (expectedText, values) => {
  const seeded = await seedInspection({ status: 'approved', dueDate: '2026-01-05' }, CHECKLIST_FORM);
  await seedAnswers(seeded, seeded.process, values);

  const log = await fetchLog(await createTestClient(seeded.users.manager), seeded);

  expect(createLogRows({ ...ENGLISH, log })[1].join()).toContain(expectedText);
  expect(getBodyText(renderPropertyLog({ ...ENGLISH, log }))).toContain(expectedText);
});

test('dates of a schedule that no app has generated are missed', async () => {
  const seeded = await seedInspection();
  const today = toCalendarDateIn(seeded.organization.timeZone, Date.now());
  const range = { firstDate: addDays(today, -3), lastDate: addDays(today, -2) };
  await seedSchedule(seeded, {
    templateId: seeded.template.templateId,
    propertyIds: [seeded.property.id],
    frequency: 'weekly',
    startDate: range.firstDate,
    generatedThroughDate: addDays(today, -4),
  });

  const log = await fetchLog(await createTestClient(seeded.users.manager), seeded, range);

  expect(log.entries.map(({ outcome }) => outcome)).toEqual(['missed']);
});
