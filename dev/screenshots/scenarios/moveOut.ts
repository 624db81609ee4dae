import { getUnitId } from '../../seed/demo/portfolio';
import { seedDemoCompany } from '../../seed/seedDemoCompany';
import type { ScenarioContext } from '../scenarioContext';

export default async function captureMoveOut(context: ScenarioContext): Promise<void> {
  const { admin, page, t, signIn, openApp, press, fillField, scrollToText, capture } = context;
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
  await fillField(`Kitchen, Walls: ${t('forms.checklist.note')}`, 'Grease stains above the hob');
  await capture('changed');

  await openApp(`/processes/${moveOut.id}/signature?valueKey=tenantSignature`);
  await scrollToText(t('defects.check.outcome.still_there'));
  await capture('summary');
  await openApp(`/processes/${moveOut.id}/report`);
  await page.getByLabel('PDF page 1', { exact: true }).waitFor();
  await capture('report');
}
