import { createChecklistItem } from '@/domain/forms/values';
import { changeProcess, saveAnswers } from '@/redux/processThunks';
import { selectFormValues } from '@/redux/selectors/processes';

import { createDefectItem } from '../../dev/seed/samples/sample';
import { seedAnswers, seedAttachment } from '../../dev/seed/seedProcess';
import { seedTemplate, seedUnit } from '../../dev/seed/seedRecords';
import { YEAR_MS } from '../support/clientActions';
import { createCommandClient, sendChange } from '../support/commandClient';
import { createImageBytes } from '../support/sampleFiles';
import { fetchServerValues, seedInspection } from '../support/seedInspection';
import {
  approveAnswers,
  approveProcess,
  createNextProcess,
  fetchContext,
  ROOMS_FORM,
} from '../support/siteHistory';
import { createTestClient } from '../support/testClient';

const KITCHEN = { 'rooms.kitchen': { name: 'Kitchen', sortOrder: 1 } };
const CELLAR = { 'rooms.cellar': { name: 'Cellar', sortOrder: 1 } };

async function fetchRoomNames(seeded, processId?: string) {
  return (await fetchContext(seeded, processId))?.previousCondition?.instances.map(({ name }) => name);
}

test('a process at a site without history gets no context', async () => {
  const seeded = await seedInspection({}, ROOMS_FORM);
  await approveAnswers(seeded, {
    ...KITCHEN,
    'rooms.kitchen.condition.0': createDefectItem('routine', 'Damp'),
  });
  const unit = await seedUnit(seeded, { propertyId: seeded.property.id });

  const processId = await createNextProcess(seeded, { unitId: unit.id });

  expect(await fetchContext(seeded, processId)).toBeUndefined();
});

test('a process of another template gets no previous condition', async () => {
  const seeded = await seedInspection({}, ROOMS_FORM);
  const { templateId } = await seedTemplate(seeded, ROOMS_FORM);
  const processId = await createNextProcess(seeded, { templateId });

  await approveAnswers(seeded, KITCHEN);

  expect(await fetchContext(seeded, processId)).toBeUndefined();
});

test('an approval brings its rooms, and no rating, to a device with an unstarted process', async () => {
  const seeded = await seedInspection({}, ROOMS_FORM);
  const client = await createTestClient(seeded.users.worker);

  await approveAnswers(seeded, { ...KITCHEN, 'rooms.kitchen.condition.0': createChecklistItem('ok') });
  await client.runCycle();

  expect(selectFormValues(client.state, seeded.process.id)).toEqual(KITCHEN);
});

test('a started process keeps its previous condition', async () => {
  const seeded = await seedInspection({}, ROOMS_FORM);
  await approveAnswers(seeded, KITCHEN);
  await sendChange(seeded.users.worker, seeded.process.id, { type: 'start' });

  await approveAnswers(seeded, CELLAR);

  expect(await fetchRoomNames(seeded)).toEqual(['Kitchen']);
});

test('a late approval of older work does not replace the previous condition', async () => {
  const seeded = await seedInspection({}, ROOMS_FORM);
  await approveAnswers(seeded, KITCHEN);

  await approveAnswers(seeded, CELLAR, { createdAt: Date.now() - YEAR_MS });

  expect(await fetchRoomNames(seeded)).toEqual(['Kitchen']);
  expect(await fetchRoomNames(seeded, await createNextProcess(seeded))).toEqual(['Kitchen']);
});

test('deleting the last approved process restores the one before it', async () => {
  const seeded = await seedInspection({}, ROOMS_FORM);
  await approveAnswers(seeded, KITCHEN);
  const { id } = await approveAnswers(seeded, CELLAR);

  await sendChange(seeded.users.manager, id, { type: 'delete' });

  expect(await fetchRoomNames(seeded)).toEqual(['Kitchen']);
  expect(await fetchRoomNames(seeded, await createNextProcess(seeded))).toEqual(['Kitchen']);
});

test('a form with more than 1 MiB of notes can be approved', async () => {
  const seeded = await seedInspection({}, ROOMS_FORM);
  const item = createDefectItem('routine', 'ä'.repeat(10_000));
  const entries = Array.from({ length: 60 }, (_, index) => [
    [`rooms.room${index}`, { name: `Room ${index}`, sortOrder: index }],
    [`rooms.room${index}.condition.0`, item],
  ]);

  await approveAnswers(seeded, Object.fromEntries(entries.flat()));

  expect(await fetchRoomNames(seeded)).toHaveLength(60);
});

test('access to a previous photo ends with a reassignment', async () => {
  const seeded = await seedInspection({ status: 'submitted' }, ROOMS_FORM);
  const fieldKey = 'rooms.kitchen.condition.0';
  await seedAnswers(seeded, seeded.process, { ...KITCHEN, [fieldKey]: createDefectItem('routine', 'Damp') });
  const { remoteKey: key } = await seedAttachment(seeded, seeded.process, createImageBytes('jpg'), {
    fieldKey,
  });
  await approveProcess(seeded, seeded.process.id);
  const processId = await createNextProcess(seeded);
  const commands = await createCommandClient(seeded.users.secondWorker);
  await commands.execute('createDownloadUrl', { key });

  await sendChange(seeded.users.manager, processId, { type: 'assign', assigneeId: seeded.users.worker.id });

  await expect(commands.execute('createDownloadUrl', { key })).rejects.toMatchObject({ code: 'reassigned' });
});

describe('two devices that start the same process', () => {
  async function createDevices() {
    const seeded = await seedInspection({}, ROOMS_FORM);
    await approveAnswers(seeded, KITCHEN);
    const phone = await createTestClient(seeded.users.worker);
    return { seeded, phone, tablet: await createTestClient(seeded.users.worker) };
  }

  test('store each previous room once', async () => {
    const { seeded, phone, tablet } = await createDevices();

    for (const client of [phone, tablet]) {
      client.dispatch(changeProcess(seeded.process.id, { type: 'start' }));
      await client.runCycle();
    }

    expect(await fetchServerValues(seeded)).toEqual(KITCHEN);
  });

  test('do not restore a room that one of them removed', async () => {
    const { seeded, phone, tablet } = await createDevices();
    phone.dispatch(saveAnswers(seeded.process.id, { 'rooms.kitchen': null }));
    await phone.runCycle();

    tablet.dispatch(changeProcess(seeded.process.id, { type: 'start' }));
    await tablet.runCycle();

    expect(selectFormValues(tablet.state, seeded.process.id)).toEqual({ 'rooms.kitchen': null });
  });
});
