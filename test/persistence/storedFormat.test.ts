import { getMediaPath } from '@/redux/persistence/filePaths';
import { selectFormValues, selectLocalCopyReason, selectProcess } from '@/redux/selectors/processes';
import { selectChildRows, selectRow } from '@/redux/selectors/rows';
import { selectCurrentUser } from '@/redux/selectors/session';
import { selectOps, selectUploadState } from '@/redux/selectors/syncStatus';
import { openSession } from '@/sync/session';

// Installed apps hold this format. Never regenerate the fixture: add a migration and another fixture.
import FORMAT_1_RECORDS from '../fixtures/storageFormat1.json';
import { createTestDevice } from '../support/testDevice';

async function openFixture() {
  const device = createTestDevice();
  for (const [key, record] of Object.entries(FORMAT_1_RECORDS)) {
    device.storage.rows.set(key, JSON.stringify(record).padEnd(1025));
  }
  return (await openSession(device)).store.getState();
}

describe('storage in format version 1', () => {
  test('opens with its pending ops in order', async () => {
    const pendingOps = selectOps(await openFixture()).filter(({ state }) => state === 'pending');

    expect(pendingOps.map(({ table }) => table)).toEqual([
      'timeEntries',
      'fieldValues',
      'attachments',
      'processes',
      'messages',
    ]);
  });

  test('shows the pending ops over the synced rows', async () => {
    const state = await openFixture();

    expect(selectFormValues(state, 'inspection')).toEqual({ count: 2, notes: 'Handrail is loose' });
    expect(selectProcess(state, 'inspection')?.status).toBe('submitted');
  });

  test('keeps the upload state and the path of each attachment', async () => {
    const state = await openFixture();
    const userId = selectCurrentUser(state).id;
    const attachments = selectChildRows(state, 'attachments', 'inspection');

    expect(attachments.map((attachment) => selectUploadState(state, attachment))).toEqual([
      'uploaded',
      'pending',
    ]);
    expect(attachments.map((attachment) => getMediaPath(userId, attachment))).toEqual(
      attachments.map(({ id }) => `users/${userId}/processes/inspection/${id}.jpg`),
    );
  });

  test('keeps its local copy', async () => {
    const state = await openFixture();

    expect(selectLocalCopyReason(state, 'cancelled')).toBe('closed');
    expect(selectFormValues(state, 'cancelled')).toEqual({ notes: 'Cellar door is open' });
  });

  test('has each contact in the bucket that its ID hashes to', async () => {
    expect(selectRow(await openFixture(), 'contacts', 'tenant')?.name).toBe('Greta Lindqvist');
  });
});
