import { screen, waitFor, within } from '@testing-library/react-native';

import { seedOrganization } from '../../dev/seed/seedOrganization';
import { admin } from '../support/admin';
import { openFormAsWorker } from '../support/formSteps';
import { enterText, launchAppAs, navigateTo, press, selectOption } from '../support/renderApp';
import { fetchServerRows, seedInspection } from '../support/seedInspection';
import { publishDraft, setSwitch, startField } from '../support/templateSteps';

test('check 1: an admin creates a property, a unit and a template, which appears with version 1', async () => {
  const seeded = await seedOrganization(admin);
  await launchAppAs(seeded.users.admin, '/properties');

  await press('Add property');
  await enterText('Street and number', 'Mühlenstraße 4');
  await enterText('Postcode', '13187');
  await enterText('City', 'Berlin');
  await press('Save');
  await press('Add unit');
  await enterText('Unit name', 'Flat 3');
  await press('Save');
  await navigateTo('/settings');
  await press(/Templates/);
  await press('New template');
  await press(/Blank template/);
  await enterText('Template name', 'Roof check');
  await selectOption('Kind of process', 'Inspection');
  await startField('General', 'Photo', 'Photo of the roof');
  await setSwitch('Required', true);
  await press('Save');
  const template = await publishDraft(seeded);

  expect(within(screen.getByRole('button', { name: /Roof check/ })).getByText('Version 1')).toBeOnTheScreen();
  expect(template).toMatchObject({
    kind: 'inspection',
    version: 1,
    schema: { sections: [{ fields: [{ label: 'Photo of the roof', type: 'photo', required: true }] }] },
  });
  await waitFor(async () =>
    expect(await fetchServerRows(seeded, 'units')).toMatchObject([{ label: 'Flat 3' }]),
  );
});

test('check 11: a process in progress still shows the version 1 fields after version 2 is published', async () => {
  const seeded = await seedInspection({ status: 'in_progress' });
  await launchAppAs(seeded.users.admin, '/templates');

  await press(/Stairwell inspection/);
  await press(/^Broken lamps/);
  await enterText('Question or label', 'Broken windows');
  await press('Save');
  expect(await publishDraft(seeded)).toMatchObject({ version: 2 });
  await openFormAsWorker(seeded);

  expect(await screen.findByLabelText('Broken lamps')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Broken windows')).toBeNull();
});
