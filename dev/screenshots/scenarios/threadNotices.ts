import { STAIRWELL_INSPECTION } from '../../seed/inspectionTemplate';
import { seedMessages } from '../../seed/seedMessages';
import { seedOrganization, seedRows } from '../../seed/seedOrganization';
import type { ScenarioContext } from '../scenarioContext';
import { seedSiteProcess } from '../seedSiteProcess';

export default async function captureThreadNotices(context: ScenarioContext): Promise<void> {
  const { t, signIn, press, waitForText, capture, setOffline } = context;
  const seeded = await seedOrganization(context.admin);
  const { admin, worker } = seeded.users;
  const process = await seedSiteProcess(seeded, STAIRWELL_INSPECTION);
  const createdAt = Date.now() - 20 * 60_000;
  await seedMessages(seeded, process, [{ authorId: worker.id, body: 'Who has the cellar key?', createdAt }]);
  await signIn(admin);

  // The admin takes no part in the thread, so their device does not hold it.
  await setOffline(true);
  await press(/Mühlenstraße 4/);
  await press(t('messages.card.open'));
  await capture('missing');

  // The server received this message too long ago for a deletion, although the app still offers one.
  const messageSeed = { authorId: admin.id, body: 'It is in the office.', createdAt: createdAt + 60_000 };
  for (const { id } of await seedMessages(seeded, process, [messageSeed])) {
    await seeded.database.getCollection('messages', process.id).doc(id).update({ createdAt: Date.now() });
  }
  await setOffline(false);
  await press(/It is in the office/);
  await press(t('messages.details.delete'));
  await press(t('common.delete'));
  await capture('deletion-refused', t('messages.thread.deletionRefused'));
  await press(t('common.dismiss'));

  // A deleted process stays visible while it has a refused change.
  await setOffline(true);
  await seedRows(seeded, 'processes', [{ ...process, deleted: true, closedAt: Date.now() }]);
  await press(t('common.back'));
  await press(t('processes.actions.more'));
  await press(t('processes.actions.cancel'));
  await waitForText(t('processes.cancelDialog.title'));
  await press(t('processes.actions.cancel'));
  await press(t('messages.card.open'));
  await setOffline(false);
  await capture('read-only', t('sync.errors.closed'));
}
