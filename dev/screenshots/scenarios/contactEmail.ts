import { STAIRWELL_INSPECTION } from '../../seed/inspectionTemplate';
import { seedOrganization } from '../../seed/seedOrganization';
import { seedContact } from '../../seed/seedRecords';
import type { ScenarioContext } from '../scenarioContext';
import { seedSiteProcess } from '../seedSiteProcess';

export default async function captureContactEmail(context: ScenarioContext): Promise<void> {
  const { admin, t, signIn, openApp, setOffline, press, selectOption, fillField, scrollToText, capture } =
    context;
  const seeded = await seedOrganization(admin);
  const tenant = await seedContact(seeded);
  const contractor = await seedContact(seeded, { name: 'Fliesen Krüger', kind: 'contractor' });
  const process = await seedSiteProcess(seeded, STAIRWELL_INSPECTION, {
    contactIds: [tenant.id, contractor.id],
  });
  const processWithoutContacts = await seedSiteProcess(seeded, STAIRWELL_INSPECTION);
  await signIn(seeded.users.manager);

  await press(t('common.tabs.messages'), 'tab');
  await capture('no-threads');

  await openApp(`/processes/${processWithoutContacts.id}/email`);
  await capture('no-recipients', t('messages.email.noRecipientsTitle'));

  await openApp(`/processes/${process.id}`);
  await press(t('messages.email.title'));
  await press(t('messages.email.send'));
  await capture('errors');
  await selectOption(t('messages.email.recipient'), tenant.name);
  await fillField(
    t('messages.email.text'),
    'Dear Ms Lindqvist,\n\nour caretaker inspects the stairwell on Monday at 9. Could you let him in?',
  );
  await capture('form');
  await setOffline(true);
  await press(t('messages.email.send'));
  await scrollToText(t('processes.history.unsent'));
  await capture('queued');
}
