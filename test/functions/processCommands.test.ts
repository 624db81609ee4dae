import { computeContentHash } from '@/domain/forms/contentHash';

import { seedRows } from '../../dev/seed/seedOrganization';
import { seedAnswers, seedAttachment, seedProcess } from '../../dev/seed/seedProcess';
import { seedProperty, seedUnit } from '../../dev/seed/seedRecords';
import { NO_GPS_FIX } from '../support/clientActions';
import { createCommandClient, sendChange } from '../support/commandClient';
import { createField, createTestMeter } from '../support/domainFactories';
import { createImageBytes } from '../support/sampleFiles';
import {
  createNewProcess,
  createTemplateContent,
  fetchServerProcess,
  fetchServerRows,
  OPTIONAL_FORM,
  seedInspection,
} from '../support/seedInspection';

const SUBMIT = { type: 'submit', gps: NO_GPS_FIX };
const APPROVE = { type: 'approve', expectedSubmissionCount: 1 };
const METER_FORM = createTemplateContent([createField('meter', 'meter_reading')]);

function seedReading(seeded, process, reading) {
  return seedAnswers(seeded, process, {
    meter: { meterType: 'gas', serialNumber: 'G-1', reading, previousReading: null, comment: '' },
  });
}

function submitAsWorker({ users, process }, change = SUBMIT) {
  return sendChange(users.worker, process.id, change);
}

describe('createProcess', () => {
  async function createProcess(seeded, fields) {
    const commands = await createCommandClient(seeded.users.manager);
    await commands.execute('createProcess', {
      newProcess: createNewProcess(seeded, { id: 'created', ...fields }),
      batch: { id: 'batch', processCount: 1 },
      followUpDefectIds: [],
      deviceTime: 1,
    });
  }

  test('without an assignee creates a draft', async () => {
    const seeded = await seedInspection();

    await createProcess(seeded, { assigneeId: null });

    expect(await fetchServerProcess({ ...seeded, process: { id: 'created' } })).toMatchObject({
      status: 'draft',
      createdBy: seeded.users.manager.id,
    });
  });

  test.each([
    { templateVersion: 2 },
    { propertyId: 'unknown' },
    { assigneeId: 'unknown' },
    { contactIds: ['unknown'] },
  ])('refuses the unknown reference %j', async (fields) => {
    await expect(createProcess(await seedInspection(), fields)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('refuses a unit of another property', async () => {
    const seeded = await seedInspection();
    const unit = await seedUnit(seeded, { propertyId: (await seedProperty(seeded)).id });

    await expect(createProcess(seeded, { unitId: unit.id })).rejects.toMatchObject({ code: 'invalid_input' });
  });

  test('refuses an inactive assignee', async () => {
    const seeded = await seedInspection();
    await seedRows(seeded, 'users', [{ ...seeded.users.worker, active: false }]);

    await expect(createProcess(seeded, {})).rejects.toMatchObject({ code: 'assignee_inactive' });
  });

  test('does not overwrite an existing process', async () => {
    const seeded = await seedInspection({ status: 'approved' });

    await expect(createProcess(seeded, { id: seeded.process.id })).rejects.toMatchObject({
      code: 'already_exists',
    });
  });
});

test.each([
  ['assigned', 'worker', { type: 'start' }, { status: 'in_progress' }],
  ['returned', 'worker', { type: 'start' }, { status: 'in_progress' }],
  ['in_progress', 'worker', SUBMIT, { status: 'submitted', submissionCount: 1 }],
  ['submitted', 'manager', APPROVE, { status: 'approved' }],
  [
    'submitted',
    'admin',
    { ...APPROVE, type: 'return', comment: 'Blurred' },
    { status: 'returned', returnComment: 'Blurred' },
  ],
  ['in_progress', 'manager', { type: 'cancel', comment: '' }, { status: 'cancelled' }],
  ['approved', 'manager', { type: 'delete' }, { status: 'approved', deleted: true }],
])('in status %s, the %s applies %j', async (status, loginName, change, expected) => {
  const seeded = await seedInspection({ status }, OPTIONAL_FORM);

  await sendChange(seeded.users[loginName], seeded.process.id, change);

  expect(await fetchServerProcess(seeded)).toMatchObject(expected);
});

test.each([
  ['approved', 'worker', { type: 'start' }, 'closed'],
  ['approved', 'manager', { type: 'cancel', comment: '' }, 'closed'],
  ['assigned', 'worker', SUBMIT, 'invalid_transition'],
  ['submitted', 'worker', APPROVE, 'forbidden'],
  ['submitted', 'manager', { ...APPROVE, type: 'return', comment: ' ' }, 'comment_required'],
  ['submitted', 'manager', { ...APPROVE, expectedSubmissionCount: 0 }, 'stale_submission'],
])('in status %s, the %s is refused %j with %s', async (status, loginName, change, code) => {
  const seeded = await seedInspection({ status }, OPTIONAL_FORM);

  await expect(sendChange(seeded.users[loginName], seeded.process.id, change)).rejects.toMatchObject({
    code,
  });
});

describe('a submit sent straight to the server', () => {
  async function seedSignedForm() {
    const content = createTemplateContent([createField('notes', 'text'), createField('tenant', 'signature')]);
    const seeded = await seedInspection({ status: 'in_progress' }, content);
    const attachment = await seedAttachment(seeded, seeded.process, createImageBytes('png'), {
      kind: 'signature',
      fieldKey: 'tenant',
    });
    const contentHash = computeContentHash(content.schema, { notes: 'Clean' }, []);
    const tenant = {
      outcome: 'signed',
      signerName: 'Greta',
      signerRole: 'Tenant',
      signedAt: 1,
      attachmentId: attachment.id,
      contentHash,
    };
    await seedAnswers(seeded, seeded.process, { notes: 'Clean', tenant });
    return { ...seeded, attachment };
  }

  test('is refused with a required answer missing', async () => {
    await expect(submitAsWorker(await seedInspection({ status: 'in_progress' }))).rejects.toMatchObject({
      code: 'invalid_form',
    });
  });

  test('is accepted with the answers that were signed', async () => {
    await expect(submitAsWorker(await seedSignedForm())).resolves.toBeUndefined();
  });

  test('is refused with answers changed after signing', async () => {
    const seeded = await seedSignedForm();
    await seedAnswers(seeded, seeded.process, { notes: 'Dirty' });

    await expect(submitAsWorker(seeded)).rejects.toMatchObject({ code: 'signature_outdated' });
  });

  test('is refused if a stored file differs from its attachment', async () => {
    const seeded = await seedSignedForm();
    await seedRows(
      seeded,
      'attachments',
      [{ ...seeded.attachment, sha256: 'f'.repeat(64) }],
      seeded.process.id,
    );

    await expect(submitAsWorker(seeded)).rejects.toMatchObject({ code: 'media_missing' });
  });

  test('is accepted with a required field hidden through its controlling field', async () => {
    const seeded = await seedInspection(
      { status: 'in_progress' },
      createTemplateContent([
        createField('damage', 'yes_no'),
        createField('cause', 'single_choice', {
          options: ['other'],
          showIf: { key: 'damage', equals: true },
        }),
        createField('detail', 'text', { showIf: { key: 'cause', equals: 'other' } }),
      ]),
    );
    await seedAnswers(seeded, seeded.process, { damage: false, cause: 'other' });

    await expect(submitAsWorker(seeded)).resolves.toBeUndefined();
  });

  test('is refused with location access denied if the template requires GPS', async () => {
    const seeded = await seedInspection({ status: 'in_progress' }, { ...OPTIONAL_FORM, isGpsRequired: true });

    await expect(
      submitAsWorker(seeded, { type: 'submit', gps: { status: 'unavailable', reason: 'permission_denied' } }),
    ).rejects.toMatchObject({ code: 'gps_required' });
  });
});

describe('a submit with a reading below the approved one, and without a comment', () => {
  const SUBMIT_TIME = Date.parse('2026-03-02T12:00Z');

  async function submitLowerReading(approvedReadAt) {
    const seeded = await seedInspection({ status: 'in_progress' }, METER_FORM);
    await seedReading(seeded, seeded.process, 800);
    await seedRows(seeded, 'meters', [
      createTestMeter({ propertyId: seeded.property.id, reading: 900, readAt: approvedReadAt }),
    ]);
    const commands = await createCommandClient(seeded.users.worker);
    return commands.execute('changeProcess', {
      processId: seeded.process.id,
      change: SUBMIT,
      deviceTime: SUBMIT_TIME,
    });
  }

  test('is refused if that reading is earlier', async () => {
    await expect(submitLowerReading(SUBMIT_TIME - 1)).rejects.toMatchObject({ code: 'invalid_form' });
  });

  test('is accepted if that reading was taken while the submit was queued', async () => {
    await expect(submitLowerReading(SUBMIT_TIME + 1)).resolves.toBeNull();
  });
});

describe('approval', () => {
  async function approveReading(seeded, process, reading) {
    await seedReading(seeded, process, reading);
    await sendChange(seeded.users.manager, process.id, APPROVE);
  }

  test('records the meter readings of the form', async () => {
    const seeded = await seedInspection({ status: 'submitted' }, METER_FORM);

    await approveReading(seeded, seeded.process, 812.5);

    expect(await fetchServerRows(seeded, 'meters')).toMatchObject([
      { propertyId: seeded.property.id, meterType: 'gas', serialNumber: 'G-1', reading: 812.5 },
    ]);
  });

  test('of an earlier submission does not replace a later reading', async () => {
    const seeded = await seedInspection({ status: 'submitted' }, METER_FORM);
    const earlierProcess = await seedProcess(seeded, {
      template: seeded.template,
      propertyId: seeded.property.id,
      status: 'submitted',
      createdAt: 1000,
    });

    await approveReading(seeded, seeded.process, 900);
    await approveReading(seeded, earlierProcess, 800);

    expect(await fetchServerRows(seeded, 'meters')).toMatchObject([{ reading: 900 }]);
  });
});
