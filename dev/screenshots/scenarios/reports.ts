import { getStarterTemplate } from '@/domain/templates/starters';
import { findLanguage } from '@/i18n/createI18n';

import { createSampleAnswers, seedSampleAnswers } from '../../seed/sampleAnswers';
import { seedOrganization } from '../../seed/seedOrganization';
import { seedProcess } from '../../seed/seedProcess';
import { seedContact, seedProperty, seedTemplate, seedUnit } from '../../seed/seedRecords';
import type { ScenarioContext } from '../scenarioContext';

/** Covers the download of each image. */
const PRINT_TIMEOUT_MS = 120_000;
/** Makes the preview's printer wait until `rejectPrint` is called. */
const SUSPEND_PRINTER_SCRIPT = `void (OffscreenCanvas.prototype.convertToBlob = () =>
  new Promise((_, reject) => { window.rejectPrint = reject; }))`;

export default async function captureReports(context: ScenarioContext): Promise<void> {
  const { admin, page, t, signIn, openApp, setOffline, press, scrollToText, capture } = context;
  const language = findLanguage([await page.evaluate<string>('navigator.language')]);
  const seeded = await seedOrganization(admin);
  const template = await seedTemplate(seeded, getStarterTemplate('handover', language));
  const property = await seedProperty(seeded);
  const unit = await seedUnit(seeded, { propertyId: property.id });
  const site = { propertyId: property.id, unitId: unit.id };
  const contacts = await Promise.all([
    seedContact(seeded, { ...site, email: 'greta.lindqvist@post.example' }),
    seedContact(seeded, {
      name: 'Eigentümergemeinschaft Mühlenhof',
      kind: 'owner',
      email: 'verwaltungsbeirat@muehlenhof-berlin.example',
    }),
    seedContact(seeded, { name: 'Kaya Plumbing', kind: 'contractor', email: null }),
  ]);
  const contactIds = contacts.map(({ id }) => id);
  const approvedProcess = await seedProcess(seeded, { template, ...site, contactIds, status: 'approved' });
  await seedSampleAnswers(
    seeded,
    approvedProcess,
    template.schema,
    createSampleAnswers('handover', language),
  );
  const startedProcess = await seedProcess(seeded, { template, ...site, status: 'in_progress' });
  const waitForPreview = (): Promise<void> =>
    page.getByLabel('PDF page 1', { exact: true }).waitFor({ timeout: PRINT_TIMEOUT_MS });
  await signIn(seeded.users.worker);

  // The files of a closed process are downloaded only on request.
  await setOffline(true);
  await openApp(`/processes/${approvedProcess.id}`);
  await press(t('reports.card.view'));
  await waitForPreview();
  await capture('missing-files');
  await setOffline(false);
  await press(t('reports.warnings.reload'));
  await page.getByText(t('reports.warnings.title')).waitFor({ state: 'hidden' });
  await waitForPreview();
  await capture('preview');
  await page.getByLabel('PDF page 2', { exact: true }).scrollIntoViewIfNeeded();
  await capture('second-page');

  await press(t('reports.send.action'));
  await capture('send');
  await setOffline(true);
  await press('Greta Lindqvist', 'checkbox');
  await capture('send-offline');
  await press(t('reports.send.submit', { count: 1 }));
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await press(t('common.back'));
  await scrollToText(t('processes.history.unsent'));
  await capture('card');

  await openApp(`/processes/${startedProcess.id}`);
  await press(t('reports.send.action'));
  await waitForPreview();
  await capture('no-recipients');
  await press(t('common.close'));
  await capture('unapproved');

  await press(t('common.back'));
  await page.evaluate(SUSPEND_PRINTER_SCRIPT);
  await press(t('reports.card.view'));
  await page.waitForFunction('Boolean(window.rejectPrint)');
  await capture('progress');
  await page.evaluate(`rejectPrint(new Error('convertToBlob failed'))`);
  await capture('failed', t('reports.failed.title'));
}
