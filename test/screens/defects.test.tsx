import { readdirSync } from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';

import { createChecklistItem } from '@/domain/forms/values';

import { createDefectItem } from '../../dev/seed/samples/sample';
import { seedDefect } from '../../dev/seed/seedDefects';
import { seedAnswers, seedAttachment } from '../../dev/seed/seedProcess';
import { seedUnit } from '../../dev/seed/seedRecords';
import { submitForm, waitForServerStatus } from '../support/formSteps';
import { enterText, launchAppAs, navigateTo, press, selectOption, setConnected } from '../support/renderApp';
import { getBodyText } from '../support/reportFactories';
import { createImageBytes } from '../support/sampleFiles';
import { fetchServerRows, seedInspection } from '../support/seedInspection';
import { approveProcess, createNextProcess, ROOMS_FORM, STAIRS_FORM } from '../support/siteHistory';

/** Approves `values` of the worker, with a photo at `photoKey`. `process` is the second worker's next one. */
async function seedNextProcess(content, values, photoKey: string) {
  const seeded = await seedInspection({ status: 'submitted', unitId: 'flat' }, content);
  await seedUnit(seeded, { id: 'flat', propertyId: seeded.property.id });
  await seedAnswers(seeded, seeded.process, values);
  await seedAttachment(seeded, seeded.process, createImageBytes('jpg'), { fieldKey: photoKey });
  await approveProcess(seeded, seeded.process.id);
  return { ...seeded, process: { id: await createNextProcess(seeded, { unitId: 'flat' }) } };
}

function seedMoveOut() {
  const moveInValues = {
    'rooms.kitchen': { name: 'Kitchen', sortOrder: 1 },
    'rooms.kitchen.condition.0': createChecklistItem('ok'),
    'rooms.kitchen.condition.1': createDefectItem('cosmetic', 'Cracked tile'),
  };
  return seedNextProcess(ROOMS_FORM, moveInValues, 'rooms.kitchen.condition.1');
}

async function seedRegister() {
  const seeded = await seedInspection({ status: 'approved' });
  const source = { propertyId: seeded.property.id, processId: seeded.process.id };
  const unit = await seedUnit(seeded, { propertyId: seeded.property.id });
  const handrail = await seedDefect(seeded, { ...source, severity: 'danger' });
  const lamp = await seedDefect(seeded, { ...source, description: 'Lamp flickers' });
  await seedDefect(seeded, { ...source, processId: 'flatCheck', unitId: unit.id, description: 'Tap drips' });
  return { ...seeded, handrail, lamp };
}

test("a defect from one worker's approved check appears offline in another worker's next check, and is closed from there", async () => {
  const seeded = await seedNextProcess(
    STAIRS_FORM,
    { 'stairs.0': createDefectItem('urgent', 'Handrail is loose') },
    'stairs.0',
  );
  const device = await launchAppAs(seeded.users.secondWorker);
  await waitFor(() =>
    expect(readdirSync(device.files.documentDirectory, { recursive: true }).join()).toContain('.jpg'),
  );
  await setConnected(device, false);

  await navigateTo(`/processes/${seeded.process.id}/form`);
  await press('Handrail is loose: Fixed', 'radio');
  expect(screen.getByRole('button', { name: 'Photo 1: Stairs · Handrail' })).not.toHaveProp(
    'accessibilityHint',
  );
  await press('Submit');
  await press('Done');
  await setConnected(device, true);
  await waitForServerStatus(seeded, 'submitted');
  await launchAppAs(seeded.users.manager, `/processes/${seeded.process.id}/form`);
  expect(await screen.findByText('Fixed')).toBeOnTheScreen();
  await press('Approve');
  await press('Approve');

  await waitForServerStatus(seeded, 'approved');
  expect(await fetchServerRows(seeded, 'defects')).toMatchObject([
    { status: 'fixed', fix: { userId: seeded.users.secondWorker.id } },
  ]);
});

test('a move-out shows the move-in condition, and its report marks the differences', async () => {
  const seeded = await seedMoveOut();
  const device = await launchAppAs(seeded.users.secondWorker, `/processes/${seeded.process.id}/form`);
  expect(await screen.findByText('Before: OK')).toBeOnTheScreen();
  expect(screen.getByText('Before: Defect (Cracked tile)')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Photo 1: Kitchen, Floor, before' })).toBeOnTheScreen();

  await press('Kitchen, Walls: Defect', 'checkbox');
  await enterText('Kitchen, Walls: What is wrong?', 'Six drill holes');
  await press('Kitchen, Floor: Defect', 'checkbox');
  await enterText('Kitchen, Floor: What is wrong?', 'Cracked tile');
  await submitForm(seeded);
  await navigateTo(`/processes/${seeded.process.id}/report`);
  await screen.findByLabelText('PDF viewer');

  const reportText = getBodyText(device.printer.printedHtml.at(-1));
  expect(reportText).toContain('Item Before Now Kitchen · Walls OK Defect (Six drill holes) Rooms');
  expect(reportText).toContain('Walls Changed · before: OK');
});

test('viewing the previous rooms does not start the process', async () => {
  const seeded = await seedMoveOut();
  await launchAppAs(seeded.users.secondWorker, `/processes/${seeded.process.id}/form`);
  await screen.findByRole('heading', { name: 'Kitchen' });

  await navigateTo(`/processes/${seeded.process.id}`);

  expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('a manager opens a defect from its property and marks it fixed offline', async () => {
  const seeded = await seedRegister();
  const device = await launchAppAs(seeded.users.manager, `/properties/${seeded.property.id}`);
  await setConnected(device, false);

  await press(/^Handrail is loose/);
  await press('Mark fixed');
  expect(await screen.findByText('Marked as fixed by Miriam Schuster')).toBeOnTheScreen();
  await navigateTo('/pending-changes');
  expect(await screen.findByText('Defect marked as fixed')).toBeOnTheScreen();
  await setConnected(device, true);

  await waitFor(async () =>
    expect(await fetchServerRows(seeded, 'defects')).toContainEqual(
      expect.objectContaining({ id: seeded.handrail.id, status: 'fixed' }),
    ),
  );
});

test('a manager creates a follow-up from the defects of one site', async () => {
  const seeded = await seedRegister();
  await launchAppAs(seeded.users.manager, '/defects');

  await press('Create follow-up');
  await press('Handrail is loose', 'checkbox');
  expect(screen.queryByText('Tap drips')).toBeNull();
  await press('Lamp flickers', 'checkbox');
  await press('Continue (2)');
  await selectOption('Form', 'Stairwell inspection');
  await selectOption('Assignee', 'Jonas Weber');
  await press('Create');

  await waitFor(async () =>
    expect(await fetchServerRows(seeded, 'processes')).toContainEqual(
      expect.objectContaining({ followUpDefectIds: [seeded.handrail.id, seeded.lamp.id] }),
    ),
  );
});

test('an approved process offers a follow-up for its defects until they have one', async () => {
  const seeded = await seedRegister();
  await launchAppAs(seeded.users.manager, `/processes/${seeded.process.id}`);

  await press('Create follow-up');
  await selectOption('Form', 'Stairwell inspection');
  await press('Create');
  await screen.findByText('Created as a draft');
  await press('Back');

  expect(await screen.findAllByText('Follow-up created')).toHaveLength(2);
  expect(screen.queryByRole('button', { name: 'Create follow-up' })).toBeNull();
});

test('the search of the register matches a description', async () => {
  await launchAppAs((await seedRegister()).users.manager, '/defects');

  await enterText('Defect or street', 'lamp');

  expect(screen.getByText('Lamp flickers')).toBeOnTheScreen();
  expect(screen.queryByText('Handrail is loose')).toBeNull();
});
