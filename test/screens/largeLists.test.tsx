import { screen } from '@testing-library/react-native';

import { seedRows } from '../../dev/seed/seedOrganization';
import { seedContact, seedUnit } from '../../dev/seed/seedRecords';
import { launchAppAs } from '../support/renderApp';
import { seedInspection } from '../support/seedInspection';

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () =>
  jest.requireActual('../support/mockListLayout'),
);

const ROW_COUNT = 200;

test.each([
  {
    table: 'processes',
    seedRow: ({ process }) => process,
    getRoute: () => '/',
    rowText: /^Stairwell inspection/,
  },
  {
    table: 'properties',
    seedRow: ({ property }) => property,
    getRoute: () => '/properties',
    rowText: /Mühlenhof/,
  },
  {
    table: 'units',
    seedRow: (seeded) => seedUnit(seeded, { propertyId: seeded.property.id }),
    getRoute: ({ property }) => `/properties/${property.id}/units`,
    rowText: 'Flat 3',
  },
  { table: 'contacts', seedRow: seedContact, getRoute: () => '/contacts', rowText: 'Greta Lindqvist' },
  {
    table: 'users',
    seedRow: ({ users }) => users.secondWorker,
    getRoute: () => '/users',
    rowText: 'Aylin Demir',
  },
])(
  `a list of ${ROW_COUNT} $table mounts only the rows near the viewport`,
  async ({ table, seedRow, getRoute, rowText }) => {
    const seeded = await seedInspection();
    const row = await seedRow(seeded);
    await seedRows(
      seeded,
      table,
      Array.from({ length: ROW_COUNT - 1 }, (_, index) => ({ ...row, id: `row${index}` })),
    );

    await launchAppAs(seeded.users.admin, getRoute(seeded));

    expect((await screen.findAllByText(rowText)).length).toBeLessThan(25);
  },
);
