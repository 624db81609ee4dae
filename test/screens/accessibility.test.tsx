import { isHiddenFromAccessibility, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ALL_FIELDS_TEMPLATE } from '../../dev/seed/allFieldsTemplate';
import { seedMessages } from '../../dev/seed/seedMessages';
import { seedTimeEntries } from '../../dev/seed/seedTimeEntries';
import { launchAppAs, press } from '../support/renderApp';
import { seedInspection, type SeededInspection } from '../support/seedInspection';

let seeded: SeededInspection;

beforeAll(async () => {
  seeded = await seedInspection({ status: 'in_progress' }, ALL_FIELDS_TEMPLATE);
  await seedMessages(seeded, seeded.process, [{ authorId: seeded.users.manager.id, body: 'Ring twice.' }]);
  await seedTimeEntries(seeded, [{ start: Date.now(), end: null }]);
});

/** Returns the role and the name of each native view that handles presses and that a screen reader can reach. */
function listPressables() {
  return screen.root
    .findAll(
      (node) => typeof node.type === 'string' && node.props.onClick && !isHiddenFromAccessibility(node),
    )
    .map((node) => ({
      role: node.props.role ?? node.props.accessibilityRole,
      name: node.props.accessibilityLabel ?? within(node).queryAllByText(/\S/)[0]?.props.children,
    }));
}

test.each([
  ['Tasks', 'manager', '/', /Mühlenstraße 4/],
  ['Properties', 'manager', '/properties', /Mühlenstraße 4/],
  ['Messages', 'worker', '/messages', /Ring twice/],
  ['Time', 'worker', '/time', 'This week'],
  ['Settings', 'admin', '/settings', 'Sign out'],
  ['Process detail', 'manager', '/processes/[processId]', 'History'],
  ['the form', 'worker', '/processes/[processId]/form', 'Submit'],
])('every pressable on %s has a role and an accessible name', async (_, userRole, route, loadedText) => {
  await launchAppAs(seeded.users[userRole], route.replace('[processId]', seeded.process.id));
  await screen.findAllByText(loadedText);

  const pressables = listPressables();

  expect(pressables.length).toBeGreaterThan(5);
  expect(pressables.filter(({ role, name }) => !role || !name)).toEqual([]);
});

describe('with a screen reader', () => {
  beforeEach(async () => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
    await launchAppAs(seeded.users.worker);
    await press('Filters');
  });

  afterEach(() => AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false));

  test('the screen is hidden while a sheet covers it', async () => {
    await waitFor(() => expect(screen.queryByRole('heading', { name: 'Tasks' })).toBeNull());

    await press('Close');

    expect(await screen.findByRole('heading', { name: 'Tasks' })).toBeOnTheScreen();
  });

  test('a sheet is hidden while a second sheet covers it', async () => {
    await press('Property');

    await screen.findByRole('heading', { name: 'Property' });
    await waitFor(() => expect(screen.queryByRole('heading', { name: 'Filters' })).toBeNull());
  });
});
