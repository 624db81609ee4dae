import { screen } from '@testing-library/react-native';

import { createPortfolioCsv } from '../../dev/seed/createPortfolioCsv';
import { seedOrganization } from '../../dev/seed/seedOrganization';
import { seedProperty, seedUnit } from '../../dev/seed/seedRecords';
import { admin } from '../support/admin';
import {
  enterText,
  launchAppAs,
  navigateTo,
  press,
  renderApp,
  selectOption,
  setConnected,
} from '../support/renderApp';

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () =>
  jest.requireActual('../support/mockListLayout'),
);

/** 30 properties, 240 units and 240 tenants, which fill two batches. */
const TWO_BATCH_FILE = createPortfolioCsv({ unitCount: 240 });
const LARGE_IMPORT_TIMEOUT_MS = 600_000;

let seeded;
let device;

beforeEach(async () => {
  seeded = await seedOrganization(admin);
  device = await launchAppAs(seeded.users.admin, '/import');
});

async function chooseFile(content, fileName = 'portfolio.csv') {
  device.documents.offerDocument(fileName, content);
  await press('Choose a CSV file');
}

async function previewFile(content, waitOptions) {
  await chooseFile(content);
  await press('Show preview');
  await screen.findByText('Step 3 of 3 · Preview', {}, waitOptions);
}

function countServerRows() {
  return Promise.all(
    ['properties', 'units', 'contacts'].map(
      async (table) => (await seeded.database.getCollection(table).count().get()).data().count,
    ),
  );
}

async function interruptSecondBatch(fault) {
  await previewFile(TWO_BATCH_FILE);
  device.network.injectFault('importProperties', () => undefined);
  device.network.injectFault('importProperties', fault);
  await press('Import 240 rows');
  await screen.findByText('Import interrupted');
}

test('a manager cannot import', async () => {
  await launchAppAs(seeded.users.manager, '/import');

  expect(screen.getByText('Not available for your role')).toBeOnTheScreen();
});

test.each([
  ['a workbook', () => 'PK\x03\x04', /^This is a workbook, not a CSV file/],
  ['more than 20 MB', () => Buffer.alloc(20_000_001), /^The file is larger than 20 MB/],
  ['more than 100,000 rows', () => '1\n'.repeat(200_000), /^The file has more than 100,000 rows/],
])('%s is refused with its reason', async (_, createContent, expectedMessage) => {
  await chooseFile(createContent());

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('the inferred columns are shown with sample values', async () => {
  await chooseFile(TWO_BATCH_FILE);

  expect(await screen.findByRole('button', { name: 'Street' })).toHaveAccessibilityValue({ text: 'Straße' });
  expect(screen.getByText('Mühlenweg 1 · Mühlenweg 2 · Mühlenweg 3')).toBeOnTheScreen();
});

test('a file without a city cannot be previewed', async () => {
  await chooseFile('Straße;PLZ\nTurmstr. 75;10551');

  await press('Show preview');

  expect(await screen.findByText('Choose the column that holds this.')).toBeOnTheScreen();
});

test('a chosen column and the default city are imported', async () => {
  await chooseFile('Schulname;Straße;PLZ\nKolleg;Turmstr. 75;10551');
  await selectOption('Property name', 'Schulname');
  await enterText('Default city', 'Berlin');

  await press('Show preview');
  await press('Import 1 row');
  await press('Show properties');

  expect(await screen.findByText('Kolleg · 10551 Berlin')).toBeOnTheScreen();
});

test('Back returns from the preview to the columns', async () => {
  await previewFile(TWO_BATCH_FILE);

  await press('Back');

  expect(await screen.findByText('Step 2 of 3 · Columns')).toBeOnTheScreen();
});

test('offline, the screen says that it needs a connection', async () => {
  await setConnected(device, false);

  expect(
    screen.getByText('You are offline. The preview and the import need a connection.'),
  ).toBeOnTheScreen();
});

test("the preview lists each row by its effect on the server's current records", async () => {
  const { id: propertyId } = await seedProperty(seeded);
  await seedUnit(seeded, { propertyId, label: 'Flat 1', areaM2: 50 });
  await seedUnit(seeded, { propertyId, label: 'Flat 2', areaM2: 60 });
  const rows = ['Flat 1,50', 'Flat 2,62.5', 'Flat 3,70'].map(
    (cells) => `Mühlenstraße 4,13187,Berlin,${cells}`,
  );

  await previewFile(['Street,Postcode,City,Unit,Area', ...rows, 'Florastraße 27,,Berlin,,'].join('\n'));

  for (const [group, expectedLine, expectedText] of [
    ['Unchanged (1)', 'Line 2', 'Mühlenstraße 4 · Flat 1'],
    ['Changed (1)', 'Line 3', 'Area in m²: 60 → 62.5'],
    ['New (1)', 'Line 4', 'New unit'],
    ['Rejected (1)', 'Line 5', '“Postcode” is empty.'],
  ]) {
    await press(group, 'radio');
    expect(await screen.findByText(expectedLine)).toBeOnTheScreen();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
  expect(await countServerRows()).toEqual([1, 2, 0]);
});

test('after a lost response, Resume completes the import and counts each record once', async () => {
  await interruptSecondBatch('lost_response');

  await press('Resume');

  await screen.findByText('Import complete');
  expect(screen.getByLabelText('Units: 240 new')).toBeOnTheScreen();
  expect(await countServerRows()).toEqual([30, 240, 240]);
});

test('after a restart, the same file imports only the remaining rows', async () => {
  await interruptSecondBatch('lost_request');
  await renderApp(device);
  await navigateTo('/import');

  await previewFile(TWO_BATCH_FILE);
  await press('Import 52 rows');

  await screen.findByText('Import complete');
  expect(await countServerRows()).toEqual([30, 240, 240]);
});

test('Pause takes effect after the batch in flight', async () => {
  await previewFile(TWO_BATCH_FILE);
  let releaseBatch;
  const batchGate = new Promise((resolve) => (releaseBatch = resolve));
  device.network.injectFault('importProperties', () => batchGate);
  await press('Import 240 rows');

  await press('Pause');
  releaseBatch();

  await screen.findByText('50% sent');
  expect(screen.getByText('Import paused')).toBeOnTheScreen();
  expect(await countServerRows()).toEqual([24, 188, 188]);
});

test(
  '8,000 units are imported, and a second import changes nothing',
  async () => {
    const fileText = createPortfolioCsv({ unitCount: 8000, tenantCount: 500 });
    const waitOptions = { timeout: LARGE_IMPORT_TIMEOUT_MS, interval: 500 };
    await previewFile(fileText, waitOptions);
    await press('Import 8,000 rows');
    await screen.findByText('Import complete', {}, waitOptions);
    expect(await countServerRows()).toEqual([1000, 8000, 500]);
    await press('Back');
    const firstRequestCount = device.network.requestNames.length;

    await navigateTo('/import');
    await previewFile(fileText, waitOptions);

    expect(screen.getByLabelText('Units: 8,000 unchanged')).toBeOnTheScreen();
    await press('Finish');
    await screen.findByText('Nothing had to be changed.');
    expect(device.network.requestNames.slice(firstRequestCount)).not.toContain('importProperties');
  },
  LARGE_IMPORT_TIMEOUT_MS,
);
