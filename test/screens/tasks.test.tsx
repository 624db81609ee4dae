import { screen, within } from '@testing-library/react-native';

import { seedOrganization } from '../../dev/seed/seedOrganization';
import { seedProcess } from '../../dev/seed/seedProcess';
import { seedProperty, seedTemplate } from '../../dev/seed/seedRecords';
import { admin } from '../support/admin';
import { enterText, launchAppAs, navigateTo, press, selectOption, setConnected } from '../support/renderApp';
import { OPTIONAL_FORM, seedInspection } from '../support/seedInspection';
import { createTestDevice } from '../support/testDevice';

function listStreets() {
  return screen.queryAllByText(/ Road$/).map(({ props }) => props.children);
}

describe('with tasks in every group', () => {
  let users;

  beforeAll(async () => {
    const seeded = await seedOrganization(admin);
    users = seeded.users;
    const inspection = await seedTemplate(seeded, OPTIONAL_FORM);
    const safety = await seedTemplate(seeded, {
      ...OPTIONAL_FORM,
      kind: 'safety',
      title: 'Playground check',
    });
    for (const [street, fields] of [
      ['Upcoming Road', { dueDate: '2027-02-15' }],
      ['Overdue Road', { dueDate: '2027-02-09', status: 'returned' }],
      ['Today Road', { dueDate: '2027-02-10', template: safety }],
      ['Submitted Road', { dueDate: '2027-02-01', status: 'submitted' }],
      ['Colleague Road', { dueDate: '2027-02-16', assigneeId: users.secondWorker.id }],
      ['Manager Road', { dueDate: '2027-02-17', assigneeId: users.manager.id }],
    ]) {
      await seedProcess(seeded, {
        template: inspection,
        propertyId: (await seedProperty(seeded, { street })).id,
        ...fields,
      });
    }
  });

  function launchOnFebruaryTenth(user) {
    const device = createTestDevice();
    device.clock.setTime(Date.parse('2027-02-10T09:00+01:00'));
    return launchAppAs(user, undefined, device);
  }

  test('a worker sees only their own tasks, grouped by due date', async () => {
    await launchOnFebruaryTenth(users.worker);

    expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
      'Tasks',
      'Due today',
      'Overdue',
      'Upcoming',
      'Waiting for review',
    ]);
    expect(listStreets()).toEqual(['Today Road', 'Overdue Road', 'Upcoming Road', 'Submitted Road']);
  });

  test('the header does not count submitted work as overdue', async () => {
    await launchOnFebruaryTenth(users.worker);

    expect(screen.getByRole('button', { name: 'Overdue: 1' })).toBeOnTheScreen();
  });

  test('the header keeps counting overdue work in the review view', async () => {
    await launchOnFebruaryTenth(users.manager);

    await press('To review (1)', 'radio');

    expect(screen.getByRole('button', { name: 'Overdue: 1' })).toBeOnTheScreen();
  });

  test.each([
    ['Safety check', 'Today Road'],
    ['Returned', 'Overdue Road'],
  ])('the filter %s leaves %s', async (filterName, expectedStreet) => {
    await launchOnFebruaryTenth(users.worker);

    await press('Filters');
    await press(filterName, 'checkbox');
    await press('Show 1 task');

    expect(listStreets()).toEqual([expectedStreet]);
  });

  test('the property filter leaves the tasks of that property', async () => {
    await launchOnFebruaryTenth(users.worker);

    await press('Filters');
    await selectOption('Property', 'Upcoming Road');
    await press('Show 1 task');

    expect(listStreets()).toEqual(['Upcoming Road']);
  });

  test('the search matches the title of the form', async () => {
    await launchOnFebruaryTenth(users.worker);

    await enterText('Address or form', 'playground');

    expect(listStreets()).toEqual(['Today Road']);
  });

  test('a search without matches can be reset', async () => {
    await launchOnFebruaryTenth(users.worker);
    await enterText('Address or form', 'nowhere');
    expect(screen.getByText('No matches')).toBeOnTheScreen();

    await press('Reset');

    expect(listStreets()).toHaveLength(4);
  });

  test.each([
    ['Mine', ['Manager Road']],
    ['To review (1)', ['Submitted Road']],
    [
      'All',
      ['Today Road', 'Overdue Road', 'Upcoming Road', 'Colleague Road', 'Manager Road', 'Submitted Road'],
    ],
  ])("the manager's view %s lists %j", async (viewName, expectedStreets) => {
    await launchOnFebruaryTenth(users.manager);

    await press(viewName, 'radio');

    expect(listStreets()).toEqual(expectedStreets);
  });

  test('a worker has no New process button', async () => {
    await launchOnFebruaryTenth(users.worker);

    expect(screen.queryByRole('button', { name: 'New process' })).toBeNull();
  });
});

test('a worker without tasks sees the empty state', async () => {
  await launchAppAs((await seedOrganization(admin)).users.worker);

  expect(screen.getByText('No tasks assigned.')).toBeOnTheScreen();
});

test('the sync badge of a task is pending until its change is sent', async () => {
  const { users, process } = await seedInspection();
  const device = await launchAppAs(users.worker, `/processes/${process.id}`);
  await setConnected(device, false);
  await press('Start');
  await navigateTo('/');
  const taskRow = within(screen.getByRole('button', { name: /Mühlenstraße 4/ }));
  expect(taskRow.getByText('Pending')).toBeOnTheScreen();

  await setConnected(device, true);

  expect(await taskRow.findByLabelText('All changes sent')).toBeOnTheScreen();
});
