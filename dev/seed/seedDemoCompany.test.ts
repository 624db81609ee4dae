import { toCalendarDate } from '@/domain/calendarDate';
import { CONTACT_KINDS } from '@/domain/entities/contact';
import { PROCESS_KINDS, type FormTemplate } from '@/domain/entities/template';
import { listFormPhotos } from '@/domain/forms/formAttachments';
import { listFieldGroups } from '@/domain/forms/resolveForm';
import { validateForm } from '@/domain/forms/validateForm';
import { toFormValues } from '@/domain/forms/values';
import { LANGUAGES } from '@/domain/primitives';
import { PROCESS_STATUSES, type Process } from '@/domain/processes/process';
import { getStarterTemplate, STARTER_IDS } from '@/domain/templates/starters';

import { admin } from '../../test/support/admin';
import { fetchServerRows, seedInspection } from '../../test/support/seedInspection';
import { createSampleAnswers, seedSampleAnswers } from './sampleAnswers';
import { seedDemoCompany } from './seedDemoCompany';
import type { SeededOrganization } from './seedOrganization';

describe('the demo company', () => {
  let seeded: SeededOrganization;
  let processes: Process[];
  let templates: FormTemplate[];

  beforeAll(async () => {
    seeded = await seedDemoCompany(admin);
    processes = await fetchServerRows(seeded, 'processes');
    templates = await fetchServerRows(seeded, 'templates');
  });

  function getTemplate({ templateId }: Process) {
    const template = templates.find((candidate) => candidate.templateId === templateId);
    if (!template) throw new Error(`templateId (${templateId}) is not seeded`);
    return template;
  }

  test('has processes of every kind', () => {
    expect(new Set(processes.map((process) => getTemplate(process).kind))).toEqual(new Set(PROCESS_KINDS));
  });

  test('has processes in every status', () => {
    expect(new Set(processes.map(({ status }) => status))).toEqual(new Set(PROCESS_STATUSES));
  });

  test('has contacts of every kind', async () => {
    const contacts = await fetchServerRows(seeded, 'contacts');

    expect(new Set(contacts.map(({ kind }) => kind))).toEqual(new Set(CONTACT_KINDS));
  });

  test('has a valid form, signatures included, in every process that was submitted', async () => {
    const submittedProcesses = processes.filter(({ submittedAt }) => submittedAt !== null);

    const errorLists = await Promise.all(
      submittedProcesses.map(async (process) => {
        const values = toFormValues(await fetchServerRows(seeded, 'fieldValues', process.id));
        const attachments = await fetchServerRows(seeded, 'attachments', process.id);
        return validateForm(getTemplate(process).schema, values, { attachments });
      }),
    );

    expect(submittedProcesses).toHaveLength(11);
    expect(errorLists.flat()).toEqual([]);
  });

  test('gives the worker a handover that is due today, in a flat with previous meter readings', async () => {
    const handover = processes.find(
      ({ templateId, status, assigneeId }) =>
        templateId === 'handover' && status === 'assigned' && assigneeId === seeded.users.worker.id,
    );
    const meters = await fetchServerRows(seeded, 'meters');

    // Midnight can pass between seeding and this assertion.
    expect([seeded.organization.createdAt, Date.now()].map(toCalendarDate)).toContain(handover?.dueDate);
    expect(meters.filter(({ unitId }) => unitId === handover?.unitId)).toHaveLength(3);
  });
});

describe.each(LANGUAGES)('the sample answers in language %s', (language) => {
  test.each(STARTER_IDS)('are valid for %s, and each belongs to a visible field', async (starterId) => {
    const content = getStarterTemplate(starterId, language);
    const sample = createSampleAnswers(starterId, language);
    const seeded = await seedInspection({ status: 'submitted' }, content);

    const { values, attachments } = await seedSampleAnswers(seeded, seeded.process, content.schema, sample);

    const visibleKeys = listFieldGroups(content.schema, values).flatMap(({ instance, fields }) => [
      instance?.valueKey,
      ...fields.flatMap(({ valueKey, itemKeys }) => [valueKey, ...itemKeys]),
    ]);
    expect(validateForm(content.schema, values, { attachments })).toEqual([]);
    expect(visibleKeys).toEqual(expect.arrayContaining(Object.keys(values)));
    expect(listFormPhotos(content.schema, values, attachments)).toHaveLength(sample.photos.length);
  });
});
