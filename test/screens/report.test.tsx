import { screen, waitFor } from '@testing-library/react-native';

import { saveAnswers } from '@/redux/processThunks';

import { seedAttachment } from '../../dev/seed/seedProcess';
import { sendChange } from '../support/commandClient';
import { FAKE_VIEWS } from '../support/fakes/fakeViews';
import { waitForMail } from '../support/mailbox';
import { launchAppAs, navigateTo, performAction, press, renderApp, setConnected } from '../support/renderApp';
import { createImageBytes } from '../support/sampleFiles';
import { seedInspection } from '../support/seedInspection';
import { seedProcessContacts } from '../support/seedProcessContacts';
import { createTestClient } from '../support/testClient';
import { createTestDevice } from '../support/testDevice';

test('a process that is not started has no report', async () => {
  const seeded = await seedInspection();
  await launchAppAs(seeded.users.worker, `/processes/${seeded.process.id}`);

  await screen.findByRole('button', { name: 'Start' });

  expect(screen.queryByRole('heading', { name: 'Report' })).toBeNull();
});

test('a process in progress can be previewed and then shared offline', async () => {
  const seeded = await seedInspection({ status: 'in_progress' });
  const device = await launchAppAs(seeded.users.worker, `/processes/${seeded.process.id}`);
  await setConnected(device, false);

  await press('View PDF');
  await screen.findByLabelText('PDF viewer');
  expect(device.documents.sharedFiles).toEqual([]);
  await press('Share');

  await waitFor(() => expect(device.documents.sharedFiles).toHaveLength(1));
  expect(device.printer.printedHtml.at(-1)).toContain('Not yet approved');
});

test('an approval that arrives renews the preview without opening the share sheet again', async () => {
  const seeded = await seedInspection({ status: 'submitted' });
  const device = await launchAppAs(
    seeded.users.worker,
    `/processes/${seeded.process.id}/report?action=share`,
  );
  await waitFor(() => expect(device.documents.sharedFiles).toHaveLength(1));

  await setConnected(device, false);
  await sendChange(seeded.users.manager, seeded.process.id, { type: 'approve', expectedSubmissionCount: 1 });
  await setConnected(device, true);

  await waitFor(() => expect(device.printer.printedHtml.at(-1)).toContain('Approved by'));
  await screen.findByLabelText('PDF viewer');
  expect(device.documents.sharedFiles).toHaveLength(1);
});

test('a photo that is not on the device causes a warning until it is downloaded', async () => {
  const seeded = await seedInspection({ status: 'approved' });
  await seedAttachment(seeded, seeded.process, createImageBytes('jpg'), { fieldKey: 'photo' });
  const device = await launchAppAs(seeded.users.worker);
  await setConnected(device, false);
  await navigateTo(`/processes/${seeded.process.id}/report`);
  expect(
    await screen.findByText('The report shows a placeholder for one photo or signature.'),
  ).toBeOnTheScreen();

  await setConnected(device, true);
  await press('Download now');

  await waitFor(() => expect(device.printer.printedHtml.at(-1)).toContain('data:image/jpeg'));
  await screen.findByLabelText('PDF viewer');
  expect(screen.queryByText('Not everything is on this phone')).toBeNull();
});

test('Export PDF does not open the share sheet over the warning about a missing photo', async () => {
  const seeded = await seedInspection({ status: 'approved' });
  await seedAttachment(seeded, seeded.process, createImageBytes('jpg'), { fieldKey: 'photo' });
  const device = await launchAppAs(seeded.users.worker);
  await setConnected(device, false);
  const copyFile = jest.spyOn(device.files, 'copyFile');

  await navigateTo(`/processes/${seeded.process.id}/report?action=share`);
  await screen.findByText('Not everything is on this phone');
  await press('Share');

  await waitFor(() => expect(device.documents.sharedFiles).not.toEqual([]));
  expect(copyFile).toHaveBeenCalledTimes(1);
});

test('while the report is being printed, the screen says so and Share is disabled', async () => {
  const seeded = await seedInspection({ status: 'approved' });
  const device = createTestDevice();
  device.printer.renderPdf = () => new Promise(() => undefined);

  await launchAppAs(seeded.users.worker, `/processes/${seeded.process.id}/report`, device);

  expect(await screen.findByText('Laying out the pages')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});

test('a failed print can be retried', async () => {
  const seeded = await seedInspection({ status: 'approved' });
  const device = createTestDevice();
  const { renderPdf } = device.printer;
  device.printer.renderPdf = () => Promise.reject(new Error('Rendering failed'));
  await launchAppAs(seeded.users.worker, `/processes/${seeded.process.id}/report`, device);
  await screen.findByText('The report could not be created');

  device.printer.renderPdf = renderPdf;
  await press('Retry');

  expect(await screen.findByLabelText('PDF viewer')).toBeOnTheScreen();
});

test('a PDF that the viewer cannot show can still be shared', async () => {
  const seeded = await seedInspection({ status: 'approved' });
  await launchAppAs(seeded.users.worker, `/processes/${seeded.process.id}/report`);
  await screen.findByLabelText('PDF viewer');

  await performAction(screen.UNSAFE_getByType(FAKE_VIEWS.PdfViewer).props.onError);

  expect(screen.getByText('No preview available')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});

test('a report sent offline shows as unsent in the history, and reaches the chosen contact later', async () => {
  const seeded = await seedInspection({ status: 'approved' });
  const { tenant } = await seedProcessContacts(seeded);
  const device = await launchAppAs(seeded.users.worker, `/processes/${seeded.process.id}`);
  await setConnected(device, false);

  await press('Send report');
  await press('Greta Lindqvist', 'checkbox');
  await press('Send to 1 contact');
  await screen.findByText('The report will be sent to Greta Lindqvist when you have signal.');
  await press('Back');
  expect(await screen.findByText(/^Report.* to Greta Lindqvist/)).toBeOnTheScreen();
  expect(screen.getByText(/not sent yet/)).toBeOnTheScreen();
  await setConnected(device, true);

  const { attachments } = await waitForMail(tenant.email);
  expect(attachments[0].content.toString()).toContain(device.printer.printedHtml.at(-1));
});

test('only contacts with an address are offered, and none of several is preselected', async () => {
  const seeded = await seedInspection({ status: 'approved' });
  await seedProcessContacts(seeded);

  await launchAppAs(seeded.users.manager, `/processes/${seeded.process.id}/report?action=send`);

  expect(await screen.findByRole('button', { name: 'Choose who gets it' })).toBeDisabled();
  expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(2);
  expect(screen.getByText('No e-mail address: Kaya Plumbing')).toBeOnTheScreen();
});

test('Send report says that the PDF is not yet approved', async () => {
  const seeded = await seedInspection({ status: 'submitted' });
  await seedProcessContacts(seeded);

  await launchAppAs(seeded.users.worker, `/processes/${seeded.process.id}/report?action=send`);

  expect(
    await screen.findByText(/Replies go to you\. The PDF is marked “Not yet approved”/),
  ).toBeOnTheScreen();
});

test('Send report explains a process without contacts', async () => {
  const seeded = await seedInspection({ status: 'approved' });

  await launchAppAs(seeded.users.worker, `/processes/${seeded.process.id}/report?action=send`);

  expect(await screen.findByText(/This process has no contacts/)).toBeOnTheScreen();
});

test('a local copy can be viewed but not sent', async () => {
  const seeded = await seedInspection({ status: 'in_progress' });
  const worker = await createTestClient(seeded.users.worker);
  worker.dispatch(saveAnswers(seeded.process.id, { notes: 'Typed offline' }));
  await sendChange(seeded.users.manager, seeded.process.id, {
    type: 'assign',
    assigneeId: seeded.users.secondWorker.id,
  });
  await worker.runCycle();
  await worker.close();

  await renderApp(worker.device);
  await navigateTo(`/processes/${seeded.process.id}`);

  expect(await screen.findByText('The PDF is marked “Local copy”.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send report' })).toBeNull();
  await press('View PDF');
  expect(await screen.findByLabelText('PDF viewer')).toBeOnTheScreen();
});
