import { seedNewOrganization } from '../../seed/seedNewOrganization';
import type { ScenarioContext } from '../scenarioContext';

const STREET = 'Mühlenstraße 4';
const COLLEAGUE_NAME = 'Katharina Brandt-Oppermann';

async function addProperty({ t, press, fillField, setOffline, capture }: ScenarioContext): Promise<void> {
  async function saveAddress(): Promise<void> {
    await fillField(t('properties.fields.street'), STREET);
    await fillField(t('properties.fields.postcode'), '13187');
    await fillField(t('properties.fields.city'), 'Berlin');
    await press(t('common.save'));
  }

  await press(new RegExp(t('settings.setup.properties.title')));
  await capture('no-properties');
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
  await press(t('common.cancel'));
  await press(t('common.back'));
  await press(t('common.discard'));
  await setOffline(false);
  await press(t('common.tabs.tasks'), 'tab');
}

async function publishStarter({ t, press, waitForText, capture }: ScenarioContext): Promise<void> {
  await press(new RegExp(t('settings.setup.templates.title')));
  await press(new RegExp(t('templates.starters.handover')));
  await press(t('templates.publish.action'));
  await waitForText(t('templates.publish.firstBody'));
  await press(t('templates.publish.action'));
  await capture('first-template', t('templates.newTemplate'));
  await press(t('common.back'));
}

async function inviteColleague({ t, press, fillField }: ScenarioContext, email: string): Promise<void> {
  await press(new RegExp(t('settings.setup.users.title')));
  await fillField(t('users.form.name'), COLLEAGUE_NAME);
  await fillField(t('auth.email'), email);
  await press(t('users.invitation.send'));
}

/** Follows the setup checklist from the first sign-in to the first assigned process. */
export default async function captureFirstDay(context: ScenarioContext): Promise<void> {
  const { admin, t, signIn, press, selectOption, capture } = context;
  const { users } = await seedNewOrganization(admin);
  await signIn(users.admin);
  await capture('checklist', t('settings.setup.title'));

  await addProperty(context);
  await publishStarter(context);
  await inviteColleague(context, users.admin.email.replace(/^[^@]+/, 'katharina'));
  await capture('checklist-complete', t('settings.setup.users.done', { count: 1 }));

  await press(t('processes.newProcess'));
  await press(t('processes.fields.template'));
  await press(/./, 'radio');
  await selectOption(t('processes.fields.property'), STREET);
  await selectOption(t('processes.fields.assignee'), COLLEAGUE_NAME);
  await press(t('processes.editor.create'));
  await capture('first-process', t('terms.status.assigned'));
}
