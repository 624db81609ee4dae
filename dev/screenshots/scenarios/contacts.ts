import { createPortfolio } from '../../seed/demo/portfolio';
import { seedOrganization, seedRows } from '../../seed/seedOrganization';
import type { ScenarioContext } from '../scenarioContext';

export default async function captureContacts(context: ScenarioContext): Promise<void> {
  const { admin, page, t, signIn, press, capture } = context;
  const seeded = await seedOrganization(admin);
  const portfolio = createPortfolio(seeded.organization.id);
  for (const table of ['properties', 'units', 'contacts'] as const)
    await seedRows(seeded, table, portfolio[table]);

  await signIn(seeded.users.worker);
  await press(t('common.tabs.properties'), 'tab');
  await press(t('contacts.title'));
  await capture('list');
  await press(/^Amara Albrecht.*Flat/);
  await capture('sheet');
  await press(t('contacts.editContact'));
  await capture('editor');
  await page.getByLabel(t('contacts.fields.phone'), { exact: true }).fill('ask the caretaker');
  await page.getByLabel(t('contacts.fields.email'), { exact: true }).fill('amara@');
  await press(t('common.save'));
  await capture('editor-errors');
}
