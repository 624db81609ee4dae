import { ALL_FIELDS_TEMPLATE } from '../../seed/allFieldsTemplate';
import { seedOrganization, seedRows } from '../../seed/seedOrganization';
import { seedProcess } from '../../seed/seedProcess';
import { seedProperty, seedTemplate, seedUnit } from '../../seed/seedRecords';
import type { ScenarioContext } from '../scenarioContext';

export default async function captureForm({
  admin,
  page,
  t,
  signIn,
  press,
  capture,
}: ScenarioContext): Promise<void> {
  const seeded = await seedOrganization(admin);
  const template = await seedTemplate(seeded, ALL_FIELDS_TEMPLATE);
  const { id: propertyId } = await seedProperty(seeded);
  const { id: unitId } = await seedUnit(seeded, { propertyId });
  await seedProcess(seeded, { template, propertyId, unitId });
  await seedRows(seeded, 'meters', [
    {
      id: 'gas',
      propertyId,
      unitId,
      meterType: 'gas',
      serialNumber: '7GMT 0042',
      reading: 8123.4,
      readAt: Date.parse('2024-03-01T12:00Z'),
      processId: 'earlier',
      deleted: false,
    },
  ]);
  await signIn(seeded.users.worker);

  await press(/Mühlenstraße 4/);
  await capture('assigned-process');
  await press(t('processes.actions.start'));
  await press(t('processes.actions.submit'));
  await capture('errors');
  await press('Occasion: Move-out', 'radio');
  await press('Date');
  await press(t('common.done'));
  await press(`Swept: ${t('common.yes')}`, 'radio');
  await page.getByLabel('Temperature', { exact: true }).fill('19,5');
  await press('Included: Cellar', 'checkbox');
  await press(t('forms.gps.record'));
  await capture('fields');

  await press(t('forms.instances.addNamed', { name: 'Kitchen' }));
  await press(/^Kitchen 0/);
  await capture('checklist');
  await press(t('forms.missing.button', { count: 4 }));
  await capture('missing');
  await press(t('common.close'));
  await press(`Kitchen, Floor: ${t('terms.rating.defect')}`, 'checkbox');
  await page
    .getByLabel(`Kitchen, Floor: ${t('forms.checklist.note')}`)
    .fill('Two cracked tiles in front of the oven');
  await press(`Kitchen, Condition: ${t('forms.checklist.markRest')}`);
  await press(/^Kitchen 4/);
  await capture('checklist-defect');

  await press('Meters');
  await press(`Meters: ${t('terms.meterType.gas')} 7GMT 0042`, 'radio');
  await page.getByLabel(`Meters: ${t('forms.meter.reading')}`).fill('12,7');
  await page.getByLabel(`Meters: ${t('forms.meter.comment')}`).fill('The meter was replaced in December.');
  await capture('meter');
  await press('Result');
  await press(t('forms.defects.add'));
  await page.getByLabel(t('forms.defects.description')).fill('The cellar door does not lock');
  await press('Result');
  await capture('defect-list');

  await press(t('processes.actions.submit'));
  await page.getByText(t('forms.submitted.online')).waitFor();
  await capture('submitted');
  await press(t('common.done'));
  await press(t('processes.actions.openForm'));
  await capture('read-only');
  await press('Kitchen');
  await capture('read-only-checklist');
}
