import { ALL_FIELDS_TEMPLATE } from '../../seed/allFieldsTemplate';
import { seedOrganization, seedRows } from '../../seed/seedOrganization';
import type { ScenarioContext } from '../scenarioContext';
import { LONG_STREET, seedSiteProcess } from '../seedSiteProcess';

const GAS_METER = {
  id: 'gas',
  unitId: null,
  meterType: 'gas',
  serialNumber: '7GMT 0042',
  reading: 8123.4,
  readAt: Date.parse('2024-03-01T12:00Z'),
  processId: 'earlier',
  deleted: false,
} as const;

async function captureBasicFields({ t, press, fillField, capture }: ScenarioContext): Promise<void> {
  await press(t('processes.actions.submit'));
  await capture('errors');
  await press('Occasion: Move-out', 'radio');
  await press('Date');
  await press(t('common.done'));
  await press(`Swept: ${t('common.yes')}`, 'radio');
  await fillField('Temperature', '19,5');
  await press('Included: Cellar', 'checkbox');
  await press(t('forms.gps.record'));
  await capture('fields');
}

async function captureChecklist(context: ScenarioContext): Promise<void> {
  const { t, press, pressByPrefix, fillField, capture } = context;
  await press(t('forms.instances.addNamed', { name: 'Kitchen' }));
  await pressByPrefix('Kitchen 0');
  await capture('checklist');
  await press(t('forms.instances.rename', { name: 'Kitchen' }));
  await capture('rename-dialog');
  await press(t('common.cancel'));
  await press(t('forms.instances.remove', { name: 'Kitchen' }));
  await capture('remove-dialog');
  await press(t('common.cancel'));
  await press(`Kitchen, Floor: ${t('terms.rating.defect')}`, 'checkbox');
  await press(t('forms.missing.button', { count: 4 }));
  await capture('missing');
  await press(t('common.close'));
  await fillField(`Kitchen, Floor: ${t('forms.checklist.note')}`, 'Two cracked tiles in front of the oven');
  await press(`Kitchen, Condition: ${t('forms.checklist.markRest')}`);
  await pressByPrefix('Kitchen 4');
  await capture('checklist-defect');
}

async function captureMeterAndDefectList({ t, press, fillField, capture }: ScenarioContext): Promise<void> {
  await press('Meters');
  await press(`Meters: ${t('terms.meterType.gas')} ${GAS_METER.serialNumber}`, 'radio');
  await fillField(`Meters: ${t('forms.meter.reading')}`, '12,7');
  await fillField(`Meters: ${t('forms.meter.comment')}`, 'The meter was replaced in December.');
  await capture('meter');
  await press('Result');
  await press(t('forms.defects.add'));
  const defectTitle = t('forms.defects.title', { number: 1 });
  await fillField(`${defectTitle}: ${t('forms.defects.description')}`, 'The cellar door does not lock');
  await press('Result');
  await capture('defect-list');
}

export default async function captureForm(context: ScenarioContext): Promise<void> {
  const { admin, t, signIn, press, capture } = context;
  const seeded = await seedOrganization(admin);
  const { propertyId } = await seedSiteProcess(seeded, ALL_FIELDS_TEMPLATE, {}, { street: LONG_STREET });
  await seedRows(seeded, 'meters', [{ ...GAS_METER, propertyId }]);
  await signIn(seeded.users.worker);

  await press(new RegExp(LONG_STREET));
  await press(t('processes.actions.start'));
  await captureBasicFields(context);
  await captureChecklist(context);
  await captureMeterAndDefectList(context);

  await press(t('processes.actions.submit'));
  await capture('submitted', t('forms.submitted.online'));
  await press(t('common.done'));
  await press(t('processes.actions.openForm'));
  await capture('read-only');
  await press('Kitchen');
  await capture('read-only-checklist');
}
