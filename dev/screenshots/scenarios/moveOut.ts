import { getUnitId } from '../../seed/demo/portfolio';
import { seedDemoCompany } from '../../seed/seedDemoCompany';
import type { ScenarioContext } from '../scenarioContext';

export default async function captureMoveOut({
  admin,
  page,
  t,
  signIn,
  openApp,
  press,
  capture,
}: ScenarioContext): Promise<void> {
  const seeded = await seedDemoCompany(admin);
  const processes = seeded.database.getCollection('processes').where('unitId', '==', getUnitId('muehlen', 3));
  const [moveOut] = (await processes.where('status', '==', 'assigned').get()).docs;
  if (!moveOut) throw new Error('The demo company has no process with status (assigned) in the unit');
  await signIn(seeded.users.worker);

  await openApp(`/processes/${moveOut.id}/form`);
  await press(new RegExp(`${t('defects.check.outcome.still_there')}$`), 'radio');
  await page
    .getByLabel(t('capture.photos.name', { number: 1, label: 'Kitchen · Floor' }))
    .locator('img')
    .waitFor();
  await capture('earlier-defects');
  await press(/^Kitchen \d/);
  await capture('previous-condition');
  await press(`Kitchen, Walls: ${t('terms.rating.defect')}`, 'checkbox');
  await page.getByLabel(`Kitchen, Walls: ${t('forms.checklist.note')}`).fill('Grease stains above the hob');
  await capture('changed');

  await openApp(`/processes/${moveOut.id}/signature?valueKey=tenantSignature`);
  await page.getByText(t('defects.check.outcome.still_there')).scrollIntoViewIfNeeded();
  await capture('summary');
  await openApp(`/processes/${moveOut.id}/report`);
  await page.getByLabel('PDF page 1', { exact: true }).waitFor();
  await capture('report');
}
