import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { findImageUri, signField, takePhoto } from '../support/captureSteps';
import { createField } from '../support/domainFactories';
import { openFormAsWorker } from '../support/formSteps';
import { enterText, launchAppAs, navigateTo, press, renderApp, setConnected } from '../support/renderApp';
import { createTemplateContent, seedInspection } from '../support/seedInspection';

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () =>
  jest.requireActual('../support/mockListLayout'),
);

async function submitOffline() {
  const seeded = await seedInspection();
  const device = await openFormAsWorker(seeded);
  await setConnected(device, false);
  await press('Any damage?: Yes', 'radio');
  await enterText('Describe the damage', 'Loose handrail');
  await enterText('Broken lamps', '2');
  await enterText('Notes', 'Second floor');
  await takePhoto('Photo of the stairwell');
  const photoUri = await findImageUri('Photo 1: Photo of the stairwell');
  await signField('Inspector');
  await press('Submit');
  await press('Done');
  return { ...seeded, device, photoUri };
}

/** Answers each `scrollTo` with the scroll event that a native scroll view sends. */
function emitScrollEvents() {
  ScrollView.prototype.scrollTo.mockImplementation(function (contentOffset) {
    const layoutMeasurement = { width: 400, height: 900 };
    const contentSize = { width: 400, height: 4300 };
    this.props.onScroll?.({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } });
  });
}

afterEach(() => ScrollView.prototype.scrollTo.mockReset());

test('check 3: without the required photo, Submit is blocked and scrolls to the photo field with an error', async () => {
  const optionalFields = Array.from({ length: 40 }, (_, index) =>
    createField(`note${index}`, 'text', { required: false }),
  );
  await openFormAsWorker(
    await seedInspection({}, createTemplateContent([...optionalFields, createField('Stairwell', 'photo')])),
  );
  await screen.findByLabelText('note0');
  expect(screen.queryByRole('button', { name: 'Add photo: Stairwell' })).toBeNull();
  emitScrollEvents();

  await press('Submit');

  expect(await screen.findByRole('button', { name: 'Add photo: Stairwell' })).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent('Add at least one photo.');
  expect(screen.getByRole('button', { name: 'Submit' })).toBeOnTheScreen();
});

test('check 4: a form submitted offline shows as submitted, and Settings shows pending changes', async () => {
  await submitOffline();

  expect(await screen.findAllByText('Submitted')).not.toHaveLength(0);
  await navigateTo('/settings');
  expect(await screen.findByLabelText(/^Pending changes: [1-9]\d*$/)).toBeOnTheScreen();
});

test('check 5: after reconnecting, nothing is pending and the manager sees the submission with its photo', async () => {
  const { users, process, device, photoUri } = await submitOffline();
  await renderApp(device);
  await navigateTo('/settings');

  await setConnected(device, true);

  expect(await screen.findByLabelText('Pending changes: 0')).toBeOnTheScreen();
  const managerDevice = await launchAppAs(users.manager, `/processes/${process.id}`);
  expect(await screen.findAllByText('Submitted')).not.toHaveLength(0);
  await navigateTo(`/processes/${process.id}/form`);
  const shownUri = await findImageUri('Photo 1: Photo of the stairwell');
  expect(await managerDevice.files.readBase64(shownUri)).toBe(await device.files.readBase64(photoUri));
});
