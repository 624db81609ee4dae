import { fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ALL_FIELDS_TEMPLATE } from '../../dev/seed/allFieldsTemplate';
import { seedRows } from '../../dev/seed/seedOrganization';
import { seedAnswers, seedProcess } from '../../dev/seed/seedProcess';
import { sendChange } from '../support/commandClient';
import { createTestMeter } from '../support/domainFactories';
import { openFormAsWorker, submitForm } from '../support/formSteps';
import {
  enterText,
  launchAppAs,
  navigateTo,
  performAction,
  pickDateTime,
  press,
  renderApp,
  setConnected,
} from '../support/renderApp';
import { fetchServerValues, OPTIONAL_FORM, seedInspection } from '../support/seedInspection';

async function openAllFieldsForm() {
  const seeded = await seedInspection({}, ALL_FIELDS_TEMPLATE);
  return { ...seeded, device: await openFormAsWorker(seeded) };
}

function listCheckedLabels() {
  return screen
    .queryAllByRole('checkbox', { checked: true })
    .map(({ props }) => props.accessibilityLabel)
    .sort();
}

test('each field type sends its value to the server', async () => {
  const seeded = await openAllFieldsForm();

  await press('Occasion: Move-out', 'radio');
  await pickDateTime('Date', '2027-02-01T00:30');
  await press('Swept: No', 'radio');
  await enterText('Temperature', '0');
  await press('Weather');
  await performAction(() => fireEvent(screen.getAllByLabelText('Weather').at(-1), 'valueChange', 'Snow'));
  await press('Done');
  await press('Included: Garden', 'checkbox');
  await press('Included: Cellar', 'checkbox');
  await press('Record location');
  await enterText('Notes', 'All quiet');
  await submitForm(seeded);

  expect(await fetchServerValues(seeded)).toEqual({
    occasion: 'Move-out',
    date: '2027-02-01',
    isSwept: false,
    temperature: 0,
    weather: 'Snow',
    extras: ['Cellar', 'Garden'],
    stamp: expect.objectContaining({ lat: 52.52, lng: 13.405 }),
    notes: 'All quiet',
  });
});

test('the first edit starts the process', async () => {
  await openAllFieldsForm();

  await enterText('Notes', 'A');
  await press('Back');

  expect(screen.getByText('In progress')).toBeOnTheScreen();
});

test('a conditional field appears with its condition, and keeps its answer while hidden', async () => {
  await openFormAsWorker(await seedInspection());
  await press('Any damage?: Yes', 'radio');
  await enterText('Describe the damage', 'Loose handrail');

  await press('Any damage?: No', 'radio');
  expect(screen.queryByLabelText('Describe the damage')).toBeNull();
  await press('Any damage?: Yes', 'radio');
  expect(screen.getByLabelText('Describe the damage')).toHaveDisplayValue('Loose handrail');
});

describe('a number', () => {
  test.each([
    ['312,456', '312.456'],
    ['312.456', '312.456'],
    ['1.234,5', '1234.5'],
    ['-4,5', '-4.5'],
    ['1,2,3', '1,2,3'],
  ])('typed as %s offline reads %s after a restart', async (input, expected) => {
    const { device, process } = await openAllFieldsForm();
    await setConnected(device, false);
    await enterText('Temperature', input);
    await screen.findByText('Saved');

    await renderApp(device);
    await navigateTo(`/processes/${process.id}/form`);

    expect(await screen.findByLabelText('Temperature')).toHaveDisplayValue(expected);
  });

  test.each([
    ['1,2,3', 'Enter a number, such as 12.5.'],
    ['-41', 'Enter at least -40.'],
  ])('typed as %s shows its error at once', async (input, expected) => {
    await openAllFieldsForm();

    await enterText('Temperature', input);

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
  });

  test('becomes negative with the sign button', async () => {
    await openAllFieldsForm();
    await enterText('Temperature', '4');

    await press('Change sign of Temperature');

    expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('-4');
  });
});

describe('"Mark the rest OK"', () => {
  async function markRestOfKitchen() {
    await openAllFieldsForm();
    await press('Add Kitchen');
    await press('Add Bathroom');
    await press('Kitchen, Floor: Defect', 'checkbox');
    await press('Kitchen, Windows: N/A', 'checkbox');
    await press('Kitchen, Condition: Mark the rest OK');
  }

  test('fills only the unanswered items of its checklist', async () => {
    await markRestOfKitchen();

    expect(listCheckedLabels()).toEqual([
      'Kitchen, Floor: Defect',
      'Kitchen, Sockets and switches: OK',
      'Kitchen, Walls: OK',
      'Kitchen, Windows: N/A',
    ]);
  });

  test('can be undone', async () => {
    await markRestOfKitchen();

    await press('Undo');

    expect(listCheckedLabels()).toEqual(['Kitchen, Floor: Defect', 'Kitchen, Windows: N/A']);
  });
});

describe('a section instance', () => {
  test('with a name that is taken gets a number', async () => {
    await openAllFieldsForm();

    await press('Add Bedroom');
    await press('Add Bedroom');

    expect(screen.getByRole('heading', { name: 'Bedroom 2' })).toBeOnTheScreen();
  });

  test('keeps its answers when renamed', async () => {
    await openAllFieldsForm();
    await press('Add Bedroom');
    await press('Bedroom, Walls: OK', 'checkbox');

    await press('Rename Bedroom');
    await enterText('Name', 'Study');
    await press('Save');

    expect(listCheckedLabels()).toEqual(['Study, Walls: OK']);
  });

  test('is removed after a confirmation', async () => {
    await openAllFieldsForm();
    await press('Add Bedroom');

    await press('Remove Bedroom');
    await press('Remove');

    expect(screen.queryByRole('heading', { name: 'Bedroom' })).toBeNull();
  });
});

test('progress counts the required answers per section and overall', async () => {
  await openAllFieldsForm();

  await press('Add Kitchen');
  await press('Kitchen, Walls: OK', 'checkbox');
  await press('Swept: Yes', 'radio');

  expect(screen.getByRole('button', { name: 'Kitchen 1/4' })).toBeOnTheScreen();
  expect(screen.getByText('2 of 7 required answers')).toBeOnTheScreen();
});

test('progress says that a form has no required answer', async () => {
  await openFormAsWorker(await seedInspection({}, OPTIONAL_FORM));

  expect(screen.getByText('All answers are optional')).toBeOnTheScreen();
});

test('the list of missing answers names each with its section', async () => {
  await openAllFieldsForm();
  await press('Swept: Yes', 'radio');

  await press('2 missing');

  const [firstRow, secondRow] = screen.getAllByRole('button', { name: 'General' });
  expect(firstRow).toHaveTextContent(/Occasion/);
  expect(secondRow).toHaveTextContent(/Date/);
});

test('the list of missing answers has one row for the unrated items of a checklist', async () => {
  await openAllFieldsForm();
  await press('Add Kitchen');
  await press('Kitchen, Floor: Defect', 'checkbox');

  await press('7 missing');

  expect(screen.getByRole('button', { name: 'Kitchen · 3 items to rate' })).toHaveTextContent(/Condition/);
  expect(screen.getByRole('button', { name: 'Floor' })).toHaveTextContent(/Kitchen/);
});

describe('while the keyboard is open', () => {
  const selectClosedState = jest.mocked(useKeyboardState).getMockImplementation();
  afterEach(() => jest.mocked(useKeyboardState).mockImplementation(selectClosedState));

  test('Hide keyboard replaces Submit', async () => {
    const { users, process } = await seedInspection();
    jest
      .mocked(useKeyboardState)
      .mockImplementation((selectState) => selectState({ isVisible: true, height: 300 }));

    await launchAppAs(users.worker, `/processes/${process.id}/form`);

    expect(await screen.findByRole('button', { name: 'Hide keyboard' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Submit' })).toBeNull();
  });
});

test('choosing a known meter fills in its number', async () => {
  const seeded = await seedInspection({}, ALL_FIELDS_TEMPLATE);
  await seedRows(seeded, 'meters', [createTestMeter({ propertyId: seeded.property.id })]);
  await openFormAsWorker(seeded);

  await press('Meters: Gas G-1', 'radio');

  expect(screen.getByLabelText('Meters: Meter number')).toHaveDisplayValue('G-1');
});

describe("after a colleague's reading was approved, a meter field offline", () => {
  beforeEach(async () => {
    const seeded = await seedInspection({}, ALL_FIELDS_TEMPLATE);
    const { template, property, users } = seeded;
    const earlierProcess = await seedProcess(seeded, {
      template,
      propertyId: property.id,
      status: 'submitted',
      assigneeId: users.secondWorker.id,
    });
    await seedAnswers(seeded, earlierProcess, {
      meter: { meterType: 'gas', serialNumber: 'G-1', reading: 812.5, previousReading: null, comment: '' },
    });
    await sendChange(users.manager, earlierProcess.id, { type: 'approve', expectedSubmissionCount: 1 });
    await setConnected(await openFormAsWorker(seeded), false);
  });

  test('shows the previous reading', () => {
    expect(screen.getByText(/^Previous: 812.5 on /)).toBeOnTheScreen();
  });

  test('needs a comment for a lower reading', async () => {
    await enterText('Meters: Reading', '12');
    expect(screen.getByRole('button', { name: '4 missing' })).toBeOnTheScreen();

    await enterText('Meters: Why is it lower?', 'Replaced');

    expect(screen.getByRole('button', { name: '3 missing' })).toBeOnTheScreen();
  });
});

test('the review lists defects by severity, then warnings', async () => {
  const seeded = await seedInspection({ status: 'submitted' }, ALL_FIELDS_TEMPLATE);
  await seedAnswers(seeded, seeded.process, {
    'rooms.a': { name: 'Kitchen', sortOrder: 1 },
    'rooms.a.condition.0': { rating: 'defect', severity: 'cosmetic', note: 'Finding A' },
    'defects.b': {
      location: 'Stairs',
      description: 'Finding B',
      severity: 'danger',
      responsible: '',
      dueDate: null,
      sortOrder: 1,
    },
    meter: { meterType: 'gas', serialNumber: '', reading: 1, previousReading: 2, comment: 'Finding C' },
    tenant: { outcome: 'refused', signerName: 'Greta', signerRole: 'Tenant', signedAt: 1, note: 'Finding D' },
  });

  await launchAppAs(seeded.users.manager, `/processes/${seeded.process.id}/form`);

  expect((await screen.findAllByText(/: Finding/)).slice(0, 4).map(({ props }) => props.children)).toEqual([
    'Danger: Finding B',
    'Cosmetic: Finding A',
    'Lower than the previous reading: Finding C',
    'Refused to sign: Finding D',
  ]);
});
