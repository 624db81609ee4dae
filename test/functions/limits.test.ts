import { randomUUID } from 'node:crypto';

import type { FormValue } from '@/domain/forms/values';
import {
  MAX_DEFECT_ROW_COUNT,
  MAX_FIELD_COUNT,
  MAX_PHOTO_COUNT,
  MAX_SECTION_INSTANCE_COUNT,
  MAX_TEXT_LENGTH,
} from '@/domain/limits';

import { seedAnswers, seedAttachment } from '../../dev/seed/seedProcess';
import { consumeRateLimit } from '../../functions/src/database/rateLimit';
import { admin } from '../support/admin';
import { NO_GPS_FIX } from '../support/clientActions';
import { createCommandClient, sendChange } from '../support/commandClient';
import { createField } from '../support/domainFactories';
import { createImageBytes } from '../support/sampleFiles';
import {
  createTemplateContent,
  OPTIONAL_FORM,
  seedInspection,
  type SeededInspection,
} from '../support/seedInspection';

function createItems(parentKey: string, itemCount: number, value: FormValue) {
  return Object.fromEntries(
    Array.from({ length: itemCount }, (_, index) => [`${parentKey}.item${index}`, value]),
  );
}

function submitForm({ users, process }: SeededInspection) {
  return sendChange(users.worker, process.id, { type: 'submit', gps: NO_GPS_FIX });
}

async function submitInstances(instanceCount: number) {
  const seeded = await seedInspection(
    { status: 'in_progress' },
    createTemplateContent([createField('notes', 'text', { required: false })], {
      key: 'rooms',
      isRepeatable: true,
    }),
  );
  await seedAnswers(
    seeded,
    seeded.process,
    createItems('rooms', instanceCount, { name: 'Hall', sortOrder: 1 }),
  );
  await submitForm(seeded);
}

async function submitDefects(rowCount: number) {
  const seeded = await seedInspection(
    { status: 'in_progress' },
    createTemplateContent([createField('defects', 'defect_list')]),
  );
  const defect = {
    location: 'Hall',
    description: 'Crack',
    severity: 'routine',
    responsible: '',
    dueDate: null,
    sortOrder: 1,
  } as const;
  await seedAnswers(seeded, seeded.process, createItems('defects', rowCount, defect));
  await submitForm(seeded);
}

async function submitPhotos(photoCount: number) {
  const seeded = await seedInspection({ status: 'in_progress' }, OPTIONAL_FORM);
  for (let index = 0; index < photoCount; index += 1) {
    await seedAttachment(seeded, seeded.process, createImageBytes('jpg'), { fieldKey: 'photo' });
  }
  await submitForm(seeded);
}

async function cancelWithComment(characterCount: number) {
  const { users, process } = await seedInspection();
  await sendChange(users.manager, process.id, { type: 'cancel', comment: 'ü'.repeat(characterCount) });
}

async function publishFields(fieldCount: number) {
  const commands = await createCommandClient((await seedInspection()).users.admin);
  const fields = Array.from({ length: fieldCount }, (_, index) => createField(`field${index}`, 'text'));
  const sections = [
    { key: 'first', title: 'First', fields: fields.slice(0, 250) },
    { key: 'second', title: 'Second', fields: fields.slice(250) },
  ];
  await commands.execute('publishTemplate', {
    templateId: 'template',
    knownVersion: 0,
    content: { ...OPTIONAL_FORM, schema: { sections } },
  });
}

test.each([
  [MAX_SECTION_INSTANCE_COUNT, 'section instances', submitInstances, 'invalid_form'],
  [MAX_DEFECT_ROW_COUNT, 'defect rows', submitDefects, 'invalid_form'],
  [MAX_PHOTO_COUNT, 'photos', submitPhotos, 'invalid_form'],
  [MAX_TEXT_LENGTH, 'characters in a comment', cancelWithComment, 'invalid_input'],
  [MAX_FIELD_COUNT, 'fields in a template', publishFields, 'invalid_input'],
])('the server accepts %i %s and refuses one more', async (limit, _, sendRequest, code) => {
  await expect(sendRequest(limit)).resolves.toBeUndefined();
  await expect(sendRequest(limit + 1)).rejects.toMatchObject({ code });
});

describe('an hourly limit', () => {
  let subject: string;

  function consumeCount(requestedCount: number, time: string) {
    return admin.firestore.runTransaction((transaction) => {
      jest.spyOn(Date, 'now').mockReturnValueOnce(Date.parse(`2030-01-01T${time}Z`));
      return consumeRateLimit(admin.firestore, transaction, {
        subject,
        maxCountPerHour: 100,
        requestedCount,
      });
    });
  }

  beforeEach(async () => {
    subject = randomUUID();
    await consumeCount(100, '10:00');
  });

  afterEach(() => jest.restoreAllMocks());

  test('refuses a further request in the same hour', async () => {
    await expect(consumeCount(1, '10:59')).rejects.toMatchObject({ code: 'rate_limited' });
  });

  test('starts again in the next hour', async () => {
    await expect(consumeCount(100, '11:00')).resolves.toBeUndefined();
  });
});
