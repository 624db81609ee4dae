import { screen, waitFor } from '@testing-library/react-native';

import { launchAppAs, navigateTo, press } from './renderApp';
import { fetchServerProcess, type SeededInspection } from './seedInspection';
import { createTestDevice, type TestDevice } from './testDevice';

export async function openFormAsWorker(
  seeded: SeededInspection,
  device = createTestDevice(),
): Promise<TestDevice> {
  await launchAppAs(seeded.users.worker, `/processes/${seeded.process.id}`, device);
  await navigateTo(`/processes/${seeded.process.id}/form`);
  await screen.findByRole('button', { name: 'Submit' });
  return device;
}

export async function waitForServerStatus(seeded: SeededInspection, status: string): Promise<void> {
  await waitFor(async () => expect(await fetchServerProcess(seeded)).toMatchObject({ status }));
}

/** Presses Submit, closes the confirmation, and waits until the server has the submission. */
export async function submitForm(seeded: SeededInspection): Promise<void> {
  await press('Submit');
  await press('Done');
  await waitForServerStatus(seeded, 'submitted');
}
