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
  const { admin, page, t, signIn, openApp, setOffline, press, capture } = context;
  const seeded = await seedOrganization(admin);
  const { worker } = seeded.users;
  const template = await seedTemplate(seeded, STAIRWELL_INSPECTION);
  const site = { template, propertyId: (await seedProperty(seeded)).id };
  const editedProcess = await seedProcess(seeded, { ...site, status: 'in_progress' });
  const assignedProcess = await seedProcess(seeded, site);

  async function captureText(name: string, text: string): Promise<void> {
    await page.getByText(text, { exact: true }).filter({ visible: true }).last().waitFor();
    await capture(name);
  }

  async function cancelProcess({ id }: Process): Promise<void> {
    await seedProcess(seeded, { ...site, id, status: 'cancelled' });
  }

  await page.addInitScript(STORAGE_FAULT_SCRIPT);
  const queryUrlPattern = /:runQuery/;
  await page.route(queryUrlPattern, (route) => route.abort('internetdisconnected'));
  await Promise.all([
    signIn(worker),
    captureText('first-sync-offline', t('sync.firstSync.failedTitle')).then(async () => {
      await page.unroute(queryUrlPattern);
      await press(t('common.retry'));
    }),
  ]);

  await openApp(`/processes/${editedProcess.id}`);
  await press(t('processes.actions.openForm'));
  await page.route(COMMIT_URL_PATTERN, (route) => route.fulfill({ status: 403, json: {} }));
  await page.evaluate(`sessionStorage.failingMethod = 'put'`);
  await page.getByLabel('Notes').fill('The handrail on the second floor is loose.');
  await captureText('storage-full', t('sync.storageFull.title'));
  await page.evaluate(`sessionStorage.failingMethod = ''`);
  await press(t('common.retry'));
  await page.getByText(t('forms.saveState.saved'), { exact: true }).waitFor();

  await openApp(`/processes/${editedProcess.id}`);
  await captureText('failed-change', t('sync.errors.forbidden'));
  await page.unroute(COMMIT_URL_PATTERN);
  await cancelProcess(editedProcess);
  await openApp(`/processes/${editedProcess.id}`);
  await captureText('local-copy', t('processes.localCopy.body'));

  await setOffline(true);
  await openApp(`/processes/${assignedProcess.id}`);
  await press(t('processes.actions.start'));
  await page.getByText(t('forms.saveState.saved'), { exact: true }).waitFor();
  await press(t('common.back'));
  await cancelProcess(assignedProcess);
  await setOffline(false);
  await captureText('refusal', t('processes.refused'));

  await seedRows(seeded, 'users', [{ ...worker, active: false }]);
  await openApp();
  await captureText('deactivated', t('sync.userInactive.title'));

  // The preview keeps the sign-in session in localStorage.
  await page.evaluate('localStorage.clear()');
  await openApp();
  await captureText('session-expired', t('sync.sessionExpired.title'));

  await page.evaluate(`sessionStorage.failingMethod = 'get'`);
  await openApp();
  await captureText('storage-unreadable', t('sync.storageUnreadable.title'));

  await page.evaluate(`sessionStorage.failingMethod = ''`);
  await page.evaluate(STORE_NEWER_FORMAT_SCRIPT);
  await press(t('common.retry'));
  await captureText('newer-format', t('sync.newerFormat.title'));
}
