import { STAIRWELL_INSPECTION } from '../../seed/inspectionTemplate';
import { seedOrganization } from '../../seed/seedOrganization';
import { seedProcess } from '../../seed/seedProcess';
import { seedContact, seedProperty, seedTemplate } from '../../seed/seedRecords';
import type { ScenarioContext } from '../scenarioContext';

export default async function captureContactEmail(context: ScenarioContext): Promise<void> {
  const { admin, page, t, signIn, openApp, press, capture, setOffline } = context;
  const seeded = await seedOrganization(admin);
  const processSeed = {
    template: await seedTemplate(seeded, STAIRWELL_INSPECTION),
    propertyId: (await seedProperty(seeded)).id,
  };
  const tenant = await seedContact(seeded);
  const contractor = await seedContact(seeded, { name: 'Fliesen Krüger', kind: 'contractor' });
  const process = await seedProcess(seeded, { ...processSeed, contactIds: [tenant.id, contractor.id] });
  const processWithoutContacts = await seedProcess(seeded, processSeed);
  await signIn(seeded.users.manager);

  await press(t('common.tabs.messages'), 'tab');
  await capture('no-threads');

  await openApp(`/processes/${processWithoutContacts.id}/email`);
  await page.getByText(t('messages.email.noRecipientsTitle')).waitFor();
  await capture('no-recipients');

  await openApp(`/processes/${process.id}`);
  await press(t('messages.email.title'));
  await press(t('messages.email.send'));
  await capture('errors');
  await press(t('messages.email.recipient'));
  await press(tenant.name, 'radio');
  await page
    .getByLabel(t('messages.email.text'), { exact: true })
    .fill('Dear Ms Lindqvist,\n\nour caretaker inspects the stairwell on Monday at 9. Could you let him in?');
  await capture('form');
  await setOffline(true);
  await press(t('messages.email.send'));
  await page.getByText(t('processes.history.unsent')).scrollIntoViewIfNeeded();
  await capture('queued');
}
