import { screen, waitFor } from '@testing-library/react-native';

import { seedDefect } from '../../dev/seed/seedDefects';
import { seedAnswers, seedProcess } from '../../dev/seed/seedProcess';
import { seedProperty, seedUnit } from '../../dev/seed/seedRecords';
import { CHECKLIST_FORM, LOOSE_HANDRAIL } from '../support/checklistForm';
import {
  launchAppAs,
  navigateTo,
  pickDateTime,
  press,
  selectOption,
  setConnected,
} from '../support/renderApp';
import { fetchServerRows, seedInspection } from '../support/seedInspection';

/** Seeds an overdue process at "Mühlenstraße 4", and three submitted ones. */
async function seedPortfolio() {
  const seeded = await seedInspection({ dueDate: '2026-01-06' }, CHECKLIST_FORM);
  await seedUnit(seeded, { propertyId: seeded.property.id, label: 'Flat 1', occupied: false });
  await seedUnit(seeded, { propertyId: seeded.property.id, label: 'Flat 2', occupied: true });
  await seedDefect(seeded, {
    propertyId: seeded.property.id,
    processId: 'earlier',
    description: 'Broken lamp',
  });
  for (const [id, street, values] of [
    ['clean', 'Clean Road', {}],
    ['defect', 'Defect Road', LOOSE_HANDRAIL],
    ['warning', 'Warning Road', { position: { status: 'unavailable', reason: 'no_fix' } }],
  ]) {
    const propertyId = (await seedProperty(seeded, { street })).id;
    const process = await seedProcess(seeded, {
      id,
      template: seeded.template,
      propertyId,
      status: 'submitted',
    });
    await seedAnswers(seeded, process, values);
  }
  return seeded;
}

async function fetchApprovedIds(seeded) {
  const processes = await fetchServerRows(seeded, 'processes');
  return processes.filter(({ status }) => status === 'approved').map(({ id }) => id);
}

describe('without changing records', () => {
  let seeded;

  beforeAll(async () => {
    seeded = await seedPortfolio();
  });

  function getLogRoute() {
    return `/overview/log-entries?propertyId=${seeded.property.id}&kind=inspection&firstDate=2026-01-01&lastDate=2026-01-31`;
  }

  test.each([
    ['To review: 3', 'To review (3)', 'Clean Road'],
    ['Overdue: 1', 'Overdue (1)', 'Mühlenstraße 4'],
    ['Open defects: 1', 'Defects', /Broken lamp/],
    ['Vacant units: 1', 'Vacant units (1)', 'Mühlenstraße 4 · Flat 1'],
  ])('the tile "%s" opens the list "%s"', async (tileName, expectedHeading, expectedRowTitle) => {
    await launchAppAs(seeded.users.manager);

    await press('Overview');
    await press(tileName);

    expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
    expect(screen.getByText(expectedRowTitle)).toBeOnTheScreen();
  });

  test('the chart counts a submission in its week', async () => {
    const { users } = await seedInspection({ status: 'approved' });

    await launchAppAs(users.manager, '/overview');

    expect(await screen.findByRole('img', { name: /^Week of .*: 1$/ })).toBeOnTheScreen();
  });

  test('a worker cannot open the overview', async () => {
    await launchAppAs(seeded.users.worker);
    expect(screen.queryByRole('button', { name: 'Overview' })).toBeNull();

    await navigateTo('/overview');

    expect(await screen.findByText('Not available for your role')).toBeOnTheScreen();
  });

  test('a process with a defect says why it cannot be selected', async () => {
    await launchAppAs(seeded.users.manager, '/overview/review');

    expect(await screen.findByText('1 defect: review separately')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox', { name: /Defect Road/ })).toBeNull();
  });

  test('a warning shows on its row and in the confirmation', async () => {
    await launchAppAs(seeded.users.manager, '/overview/review');
    expect(await screen.findByText('No location')).toBeOnTheScreen();

    await press(/Warning Road/, 'checkbox');
    await press('Approve (1)');

    expect(await screen.findByText(/^1 has a warning/)).toBeOnTheScreen();
  });

  test('the log of the chosen kind and range counts a missed date', async () => {
    await launchAppAs(seeded.users.manager, `/properties/${seeded.property.id}/log`);

    await selectOption('Kind', 'Inspection');
    await pickDateTime('From', '2026-01-01T12:00');
    await pickDateTime('To', '2026-01-31T12:00');
    await press('Create log');

    expect(await screen.findByText('Missed: 1')).toBeOnTheScreen();
  });

  test('a log that ends before its start is refused', async () => {
    await launchAppAs(seeded.users.manager, `/properties/${seeded.property.id}/log`);

    await selectOption('Kind', 'Inspection');
    await pickDateTime('To', '2020-01-31T12:00');
    await press('Create log');

    expect(await screen.findByText('The end must not be before the start.')).toBeOnTheScreen();
  });

  test.each([
    ['PDF', '6 Jan 2026'],
    ['CSV', '2026-01-06,Missed,Assigned'],
  ])('the log is shared as %s', async (format, expectedText) => {
    const { documents, files } = await launchAppAs(seeded.users.manager, getLogRoute());

    await press(`Share as ${format}`);

    await waitFor(() => expect(documents.sharedFiles).toHaveLength(1));
    expect(Buffer.from(await files.readBytes(documents.sharedFiles[0].uri)).toString()).toContain(
      expectedText,
    );
  });

  test('a log requested offline can be shared only after a successful retry', async () => {
    const device = await launchAppAs(seeded.users.manager);
    await setConnected(device, false);
    await navigateTo(getLogRoute());
    await screen.findByText('Some records could not be loaded');
    expect(screen.queryByRole('button', { name: /^Share/ })).toBeNull();

    await setConnected(device, true);
    await press('Retry');

    expect(await screen.findByRole('button', { name: 'Share as PDF' })).toBeOnTheScreen();
  });
});

test('select all approves the processes without defects, offline', async () => {
  const seeded = await seedPortfolio();
  const device = await launchAppAs(seeded.users.manager);
  await setConnected(device, false);

  await press('To review (3)', 'radio');
  await press('Approve several at once');
  await press('Select all without defects (2)', 'checkbox');
  await press('Approve (2)');
  await press('Approve');
  await screen.findByRole('heading', { name: 'To review (1)' });
  await setConnected(device, true);

  await waitFor(async () => expect(await fetchApprovedIds(seeded)).toEqual(['clean', 'warning']));
});
