import { seedOrganization } from '../../seed/seedOrganization';
import type { ScenarioContext } from '../scenarioContext';

export default async function capturePropertyEditors(context: ScenarioContext): Promise<void> {
  const { admin, page, t, signIn, setOffline, press, capture } = context;
  const fillField = (label: string, text: string): Promise<void> =>
    page.getByLabel(label, { exact: true }).fill(text);
  async function saveAddress(): Promise<void> {
    await fillField(t('properties.fields.street'), 'Mühlenstraße 4');
    await fillField(t('properties.fields.postcode'), '13187');
    await fillField(t('properties.fields.city'), 'Berlin');
    await press(t('common.save'));
  }

  await signIn((await seedOrganization(admin)).users.admin);
  await press(t('common.tabs.properties'), 'tab');
  await capture('empty');
  await press(t('contacts.title'));
  await capture('no-contacts');
  await press(t('common.back'));

  await setOffline(true);
  await press(t('properties.addProperty'));
  await press(t('common.save'));
  await capture('property-errors');
  await saveAddress();
  await capture('new-property');

  await press(t('properties.addUnit'));
  await fillField(t('properties.fields.unitLabel'), 'Flat 3');
  await fillField(t('properties.fields.floor'), '1.5');
  await press(t('common.save'));
  await capture('unit-errors');
  await fillField(t('properties.fields.floor'), '1');
  await press(t('common.save'));
  await capture('new-unit');
  await press(t('common.back'));

  await press(t('properties.addProperty'));
  await saveAddress();
  await capture('duplicate-address');
}
