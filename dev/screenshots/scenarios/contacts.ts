import { createPortfolio } from '../../seed/demo/portfolio';
import { seedOrganization, seedRows } from '../../seed/seedOrganization';
import type { ScenarioContext } from '../scenarioContext';

export default async function captureContacts(context: ScenarioContext): Promise<void> {
  const { admin, t, signIn, press, fillField, capture } = context;
  const seeded = await seedOrganization(admin);
  const portfolio = createPortfolio(seeded.organization.id);
  for (const table of ['properties', 'units', 'contacts'] as const)
    await seedRows(seeded, table, portfolio[table]);

  await signIn(seeded.users.worker);
  await press(t('common.tabs.properties'), 'tab');
  await press(t('contacts.title'));
  await capture('list');
  await fillField(t('contacts.search'), 'nobody');
  await capture('no-match');
  await press(t('common.reset'));
  await press(/^Amara Albrecht.*Flat/);
  await capture('sheet');
  await press(t('contacts.editContact'));
  await capture('editor');
  await fillField(t('contacts.fields.phone'), 'ask the caretaker');
  await fillField(t('contacts.fields.email'), 'amara@');
  await press(t('common.save'));
  await capture('editor-errors');
  await press(t('common.back'));
  await capture('discard');
}
