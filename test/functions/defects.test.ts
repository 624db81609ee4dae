import { getDefectCheckKey } from '@/domain/defects/defectChecks';

import { createDefectItem } from '../../dev/seed/samples/sample';
import { seedDefect } from '../../dev/seed/seedDefects';
import { seedRows } from '../../dev/seed/seedOrganization';
import { seedAnswers, seedAttachment } from '../../dev/seed/seedProcess';
import { MAIL_OUTBOX } from '../../functions/src/mail/mailOutbox';
import { NO_GPS_FIX } from '../support/clientActions';
import { createCommandClient, sendChange } from '../support/commandClient';
import { createTestDefectCheck } from '../support/defectFactories';
import { waitForMail } from '../support/mailbox';
import { createImageBytes } from '../support/sampleFiles';
import { fetchServerRows, seedInspection, type SeededInspection } from '../support/seedInspection';
import {
  approveAnswers,
  approveProcess,
  createNextProcess,
  fetchContext,
  STAIRS_FORM,
} from '../support/siteHistory';

const LOOSE_HANDRAIL = { 'stairs.0': createDefectItem('danger', 'Handrail is loose') };

async function seedOpenDefect() {
  const seeded = await seedInspection({}, STAIRS_FORM);
  await approveAnswers(seeded, LOOSE_HANDRAIL);
  return { ...seeded, defect: (await fetchServerRows(seeded, 'defects'))[0] };
}

async function sendStatus(user, defectId: string, status, changedAt = Date.now()) {
  await (await createCommandClient(user)).execute('setDefectStatus', { defectId, status, changedAt });
}

describe('approval', () => {
  test('records a defect with its site, reporter and photo', async () => {
    const seeded = await seedInspection({ status: 'submitted', unitId: 'flat' }, STAIRS_FORM);
    await seedAnswers(seeded, seeded.process, LOOSE_HANDRAIL);
    const photo = await seedAttachment(seeded, seeded.process, createImageBytes('jpg'), {
      fieldKey: 'stairs.0',
    });

    await approveProcess(seeded, seeded.process.id);

    expect(await fetchServerRows(seeded, 'defects')).toMatchObject([
      {
        propertyId: seeded.property.id,
        unitId: 'flat',
        status: 'open',
        location: 'Stairs · Handrail',
        description: 'Handrail is loose',
        reportedBy: seeded.users.worker.id,
        mediaKeys: [photo.remoteKey],
      },
    ]);
  });

  test('closes a defect that the worker reported as fixed', async () => {
    const seeded = await seedOpenDefect();

    const repair = await approveAnswers(seeded, {
      [getDefectCheckKey(seeded.defect.id)]: createTestDefectCheck('fixed'),
    });

    expect(await fetchServerRows(seeded, 'defects')).toMatchObject([
      {
        status: 'fixed',
        fix: { userId: seeded.users.worker.id, fixedAt: repair.submittedAt, processId: repair.id },
      },
    ]);
  });

  test('ignores an answer about a defect of another site', async () => {
    const seeded = await seedOpenDefect();

    await approveAnswers(
      seeded,
      { [getDefectCheckKey(seeded.defect.id)]: createTestDefectCheck('fixed') },
      { unitId: 'flat' },
    );

    expect(await fetchServerRows(seeded, 'defects')).toMatchObject([{ status: 'open' }]);
  });
});

test('a follow-up lists its own defects before more severe ones', async () => {
  const seeded = await seedOpenDefect();
  const { id } = await seedDefect(seeded, {
    propertyId: seeded.property.id,
    processId: 'earlier',
    description: 'Paint peels',
  });

  const followUpId = await createNextProcess(seeded, {}, [id]);

  expect((await fetchContext(seeded, followUpId))?.openDefects).toMatchObject([
    { description: 'Paint peels', isFollowUp: true },
    { description: 'Handrail is loose', isFollowUp: false },
  ]);
});

describe('setDefectStatus', () => {
  test('removes a fixed defect from the unstarted processes', async () => {
    const seeded = await seedOpenDefect();

    await sendStatus(seeded.users.manager, seeded.defect.id, 'fixed');

    expect(await fetchContext(seeded)).toMatchObject({ openDefects: [] });
  });

  test('keeps the first of two fixes', async () => {
    const seeded = await seedOpenDefect();
    const fixedAt = Date.now() - 60_000;

    await sendStatus(seeded.users.manager, seeded.defect.id, 'fixed', fixedAt);
    await sendStatus(seeded.users.admin, seeded.defect.id, 'fixed');

    expect(await fetchServerRows(seeded, 'defects')).toMatchObject([
      { fix: { userId: seeded.users.manager.id, fixedAt } },
    ]);
  });

  test('returns a reopened defect to the unstarted processes', async () => {
    const seeded = await seedOpenDefect();
    await sendStatus(seeded.users.manager, seeded.defect.id, 'fixed');

    await sendStatus(seeded.users.manager, seeded.defect.id, 'open');

    expect(await fetchContext(seeded)).toMatchObject({
      openDefects: [{ id: seeded.defect.id }],
      deleted: false,
    });
  });

  test('is refused for a worker', async () => {
    const seeded = await seedOpenDefect();

    await expect(sendStatus(seeded.users.worker, seeded.defect.id, 'fixed')).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});

describe('the danger e-mail', () => {
  async function submitAnswers(seeded: SeededInspection, values) {
    await sendChange(seeded.users.worker, seeded.process.id, { type: 'start' });
    await seedAnswers(seeded, seeded.process, values);
    await sendChange(seeded.users.worker, seeded.process.id, { type: 'submit', gps: NO_GPS_FIX });
  }

  function returnProcess({ users, process }: SeededInspection) {
    return sendChange(users.manager, process.id, {
      type: 'return',
      expectedSubmissionCount: 1,
      comment: 'Add a photo',
    });
  }

  async function countWorkerMails({ database, users }: SeededInspection) {
    const { docs } = await database.getPrivateCollection(MAIL_OUTBOX).get();
    return docs.filter(({ id }) => id.startsWith(users.worker.id)).length;
  }

  test('reaches the manager on Submit', async () => {
    const seeded = await seedInspection({}, STAIRS_FORM);

    await submitAnswers(seeded, LOOSE_HANDRAIL);

    const mail = await waitForMail(seeded.users.manager.email);
    expect(mail.subject).toBe('Danger reported: Mühlenstraße 4, 13187 Berlin');
    expect(mail.text).toContain('- Stairs · Handrail: Handrail is loose');
  });

  test('is not sent to a deactivated manager', async () => {
    const seeded = await seedInspection({}, STAIRS_FORM);
    await seedRows(seeded, 'users', [{ ...seeded.users.manager, active: false }]);

    await submitAnswers(seeded, LOOSE_HANDRAIL);

    await waitForMail(seeded.users.admin.email);
    expect(await countWorkerMails(seeded)).toBe(1);
  });

  test('is not sent for an urgent defect', async () => {
    const seeded = await seedInspection({}, STAIRS_FORM);

    await submitAnswers(seeded, { 'stairs.0': createDefectItem('urgent', 'Handrail is loose') });

    expect(await countWorkerMails(seeded)).toBe(0);
  });

  test('is not repeated by a resubmission', async () => {
    const seeded = await seedInspection({}, STAIRS_FORM);
    await submitAnswers(seeded, LOOSE_HANDRAIL);
    await returnProcess(seeded);

    await submitAnswers(seeded, LOOSE_HANDRAIL);

    expect(await countWorkerMails(seeded)).toBe(2);
  });

  test('is sent for a danger that a resubmission adds', async () => {
    const seeded = await seedInspection({}, STAIRS_FORM);
    await submitAnswers(seeded, LOOSE_HANDRAIL);
    await returnProcess(seeded);

    await submitAnswers(seeded, { 'stairs.1': createDefectItem('danger', 'Bare wire') });

    expect(await countWorkerMails(seeded)).toBe(4);
  });

  test('is not sent for a danger that is on record', async () => {
    const seeded = await seedOpenDefect();

    await submitAnswers(seeded, LOOSE_HANDRAIL);

    expect(await countWorkerMails(seeded)).toBe(0);
  });
});
