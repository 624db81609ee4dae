import { createPortfolioCsv } from '../../seed/createPortfolioCsv';
import { seedOrganization } from '../../seed/seedOrganization';
import { seedProperty, seedUnit } from '../../seed/seedRecords';
import type { ScenarioContext } from '../scenarioContext';

const UNIT_COUNT = 240;
const FILE_TEXT = [
  createPortfolioCsv({ unitCount: UNIT_COUNT }),
  '31;Lindenallee 2;;Dresden;WE 1;0;51,2;Ida Sommer',
  '32;Lindenallee 4;01069;Dresden;WE 9;DG;48,0;Tom Winter',
  '1;Mühlenweg 1;01067;Dresden;WE 2;3;64,5;Eva Herbst',
].join('\r\n');

export default async function captureImport(context: ScenarioContext): Promise<void> {
  const { admin, page, t, signIn, openApp, setOffline, press, waitForText, capture } = context;
  const seeded = await seedOrganization(admin);
  const property = await seedProperty(seeded, { street: 'Mühlenweg 1', postcode: '01067', city: 'Dresden' });
  await seedUnit(seeded, { propertyId: property.id, label: 'WE 2', areaM2: 62 });
  async function chooseFile(name: string, text: string): Promise<void> {
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      press(t('importing.file.choose')),
    ]);
    await fileChooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
    await waitForText(name);
  }

  await signIn(seeded.users.admin);
  await openApp('/import');
  await capture('file', t('importing.file.title'));
  await chooseFile('Bestand.xlsx', 'PK\x03\x04');
  await capture('workbook');

  await setOffline(true);
  await chooseFile('Schulen.csv', 'Straße;PLZ\nTurmstr. 75;10551');
  await press(t('importing.mapping.confirm'));
  await capture('mapping-incomplete');
  await setOffline(false);
  await press(t('importing.mapping.discardFile'));

  await chooseFile('Bestand 2027.csv', FILE_TEXT);
  await page.getByText(t('importing.mapping.missingFields.city')).waitFor({ state: 'hidden' });
  await capture('mapping');
  await press(t('importing.fields.street'));
  await capture('columns');
  await press(t('common.close'));
  await press(t('importing.mapping.confirm'));
  await capture('preview-rejected', t('importing.steps.preview'));
  for (const [group, rowCount] of [
    ['warning', 1],
    ['changed', 2],
    ['new', UNIT_COUNT - 1],
  ] as const) {
    await press(t(`importing.preview.groups.${group}`, { rowCount }), 'radio');
    await page
      .getByText(t('importing.line', { lineNumber: '' }))
      .first()
      .scrollIntoViewIfNeeded();
    await capture(`preview-${group}`);
  }

  let batchCount = 0;
  await page.route('**/executeCommand', async (route) => {
    if (route.request().postData()?.includes('importProperties') && ++batchCount === 2) {
      await capture('progress');
      await route.abort('internetdisconnected');
    } else {
      await route.fallback();
    }
  });
  await press(t('importing.preview.confirm', { count: UNIT_COUNT + 1 }));
  await capture('interrupted', t('importing.run.failed.title'));
  await press(t('common.back'));
  await capture('stop-prompt');
  await press(t('importing.stopPrompt.cancel'));
  await press(t('importing.run.resume'));
  await page.getByRole('heading', { name: t('importing.run.completed.title') }).waitFor();
  await capture('completed');
}
