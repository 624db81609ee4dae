import type { Process } from '@/domain/processes/process';

import { STAIRWELL_INSPECTION } from '../../seed/inspectionTemplate';
import { seedOrganization, seedRows } from '../../seed/seedOrganization';
import { seedProcess } from '../../seed/seedProcess';
import { seedProperty, seedTemplate } from '../../seed/seedRecords';
import type { ScenarioContext } from '../scenarioContext';

/** Makes the IndexedDB method that `sessionStorage.failingMethod` names throw for the preview's records. */
const STORAGE_FAULT_SCRIPT = `for (const name of ['get', 'put']) {
  const method = IDBObjectStore.prototype[name];
  IDBObjectStore.prototype[name] = function (...parameters) {
    if (this.name === 'records' && sessionStorage.failingMethod === name) throw new Error(name + ' failed');
    return method.apply(this, parameters);
  };
}`;

const STORE_NEWER_FORMAT_SCRIPT = `new Promise((resolve) => {
  indexedDB.open('keyround-records').onsuccess = ({ target }) => {
    const transaction = target.result.transaction('records', 'readwrite');
    transaction.objectStore('records').put('{"formatVersion":2}', 'keyround:settings');
    transaction.oncomplete = () => resolve();
  };
})`;

const COMMIT_URL_PATTERN = /documents:commit/;

export default async function captureFailures(context: ScenarioContext): Promise<void> {
  const { admin, page, t, signIn, openApp, setOffline, press, fillField, capture } = context;
  const seeded = await seedOrganization(admin);
  const { worker } = seeded.users;
  const template = await seedTemplate(seeded, STAIRWELL_INSPECTION);
  const site = { template, propertyId: (await seedProperty(seeded)).id };
  const editedProcess = await seedProcess(seeded, { ...site, status: 'in_progress' });
  const assignedProcess = await seedProcess(seeded, site);

  const savedLabel = page.getByText(t('forms.saveState.saved'), { exact: true });

  async function cancelProcess({ id }: Process): Promise<void> {
    await seedProcess(seeded, { ...site, id, status: 'cancelled' });
  }

  await page.addInitScript(STORAGE_FAULT_SCRIPT);
  const queryUrlPattern = /:runQuery/;
  await page.route(queryUrlPattern, (route) => route.abort('internetdisconnected'));
  await Promise.all([
    signIn(worker),
    capture('first-sync-offline', t('sync.firstSync.failedTitle')).then(async () => {
      await page.unroute(queryUrlPattern);
      await press(t('common.retry'));
    }),
  ]);

  await openApp(`/processes/${editedProcess.id}`);
  await press(t('processes.actions.openForm'));
  await page.route(COMMIT_URL_PATTERN, (route) => route.fulfill({ status: 403, json: {} }));
  await page.evaluate(`sessionStorage.failingMethod = 'put'`);
  await fillField('Notes', 'The handrail on the second floor is loose.');
  await capture('storage-full', t('sync.storageFull.title'));
  await page.evaluate(`sessionStorage.failingMethod = ''`);
  await press(t('common.retry'));
  await savedLabel.waitFor();

  await openApp(`/processes/${editedProcess.id}`);
  await capture('failed-change', t('sync.errors.forbidden'));
  await page.unroute(COMMIT_URL_PATTERN);
  await cancelProcess(editedProcess);
  await openApp(`/processes/${editedProcess.id}`);
  await capture('local-copy', t('processes.localCopy.body'));

  await setOffline(true);
  await openApp(`/processes/${assignedProcess.id}`);
  await press(t('processes.actions.start'));
  await savedLabel.waitFor();
  await press(t('common.back'));
  await cancelProcess(assignedProcess);
  await setOffline(false);
  await capture('refusal', t('processes.refused'));

  await seedRows(seeded, 'users', [{ ...worker, active: false }]);
  await openApp();
  await capture('deactivated', t('sync.userInactive.title'));

  // The preview keeps the sign-in session in localStorage.
  await page.evaluate('localStorage.clear()');
  await openApp();
  await capture('session-expired', t('sync.sessionExpired.title'));

  await page.evaluate(`sessionStorage.failingMethod = 'get'`);
  await openApp();
  await capture('storage-unreadable', t('sync.storageUnreadable.title'));

  await page.evaluate(`sessionStorage.failingMethod = ''`);
  await page.evaluate(STORE_NEWER_FORMAT_SCRIPT);
  await press(t('common.retry'));
  await capture('newer-format', t('sync.newerFormat.title'));
}
