import { screen, waitFor } from '@testing-library/react-native';

import { seedAnswers } from '../../dev/seed/seedProcess';
import { findImageUri, takePhoto } from '../support/captureSteps';
import { createField } from '../support/domainFactories';
import { openFormAsWorker, submitForm } from '../support/formSteps';
import { enterText, navigateTo, performAction, press, renderApp, setConnected } from '../support/renderApp';
import { createPhotoUri } from '../support/sampleFiles';
import { createTemplateContent, seedInspection } from '../support/seedInspection';

const PHOTO_FIELDS = [createField('Door', 'photo'), createField('Wall', 'photo')];

async function openForm(fields = PHOTO_FIELDS) {
  const seeded = await seedInspection({}, createTemplateContent(fields));
  return { ...seeded, device: await openFormAsWorker(seeded) };
}

async function openFormOffline(fields = PHOTO_FIELDS) {
  const seeded = await openForm(fields);
  await setConnected(seeded.device, false);
  return seeded;
}

async function restartAtForm({ device, process }) {
  await renderApp(device);
  await navigateTo(`/processes/${process.id}/form`);
}

function listPhotoNames() {
  return screen.queryAllByRole('button', { name: /^Photo \d/ }).map(({ props }) => props.accessibilityLabel);
}

describe('the camera', () => {
  test('stores each of several shots at once, without Done', async () => {
    const seeded = await openFormOffline();
    await press('Add photo: Wall');
    await press('Take photo');
    await press('Take photo');
    await screen.findByText('2 of 30 photos in this form');
    await screen.findByRole('button', { name: 'Take photo', disabled: false });

    await restartAtForm(seeded);

    await waitFor(() => expect(listPhotoNames()).toEqual(['Photo 1: Wall', 'Photo 2: Wall']));
  });

  test('has a torch, which goes off when the camera closes', async () => {
    const { device } = await openForm();
    await press('Add photo: Door');

    await press('Turn torch on');
    expect(device.capture.camera.isTorchOn).toBe(true);
    await press('Done');
    await waitFor(() => expect(device.capture.camera.isTorchOn).toBe(false));
  });

  test('that did not start can be retried', async () => {
    const { device } = await openForm();
    device.capture.camera.isAvailable = false;
    await press('Add photo: Door');
    await screen.findByText('The camera did not start');
    device.capture.camera.isAvailable = true;

    await press('Retry');

    expect(await screen.findByRole('button', { name: 'Take photo', disabled: false })).toBeOnTheScreen();
  });

  test('and the library are disabled at 30 photos', async () => {
    const { device } = await openFormOffline();
    device.capture.imagePicker.selectionCount = 31;
    await press('Add photo: Door');

    await press('Choose from library');

    await screen.findByText('30 of 30 photos in this form');
    await screen.findByRole('button', { name: 'Done', disabled: false });
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Choose from library' })).toBeDisabled();
  });
});

describe('with the camera permission denied', () => {
  async function denyPermission() {
    const { device } = await openForm();
    device.capture.camera.promptResult = 'denied';
    await press('Add photo: Door');
    await screen.findByRole('heading', { name: 'Camera access is off' });
    return device;
  }

  test('the camera works after the user has allowed it in the settings', async () => {
    const device = await denyPermission();
    await press('Open settings');
    device.capture.camera.permission = 'granted';

    await performAction(() => device.lifecycle.setValue(true));

    expect(await screen.findByRole('button', { name: 'Take photo', disabled: false })).toBeOnTheScreen();
  });

  test('the photo field offers the Settings link', async () => {
    const device = await denyPermission();
    await press('Done');

    await press('Open settings');

    expect(device.links.settingsOpenCount).toBe(1);
  });

  test('the library still adds photos', async () => {
    (await denyPermission()).capture.imagePicker.selectionCount = 2;

    await press('Choose from library');
    await press('Done');

    expect(listPhotoNames()).toEqual(['Photo 1: Door', 'Photo 2: Door']);
  });
});

test('if the app is killed in the library, the answers remain and the picked photo is attached once', async () => {
  const textLabels = ['A', 'B', 'C', 'D', 'E'];
  const seeded = await openFormOffline([
    ...textLabels.map((key) => createField(key, 'text')),
    ...PHOTO_FIELDS,
  ]);
  const { imagePicker } = seeded.device.capture;
  const launchLibrary = jest
    .spyOn(imagePicker, 'launchLibrary')
    .mockReturnValue(new Promise(() => undefined));
  for (const label of textLabels) await enterText(label, 'Answered');
  await press('Add photo: Wall');
  await press('Choose from library');
  await waitFor(() => expect(launchLibrary).toHaveBeenCalled());
  imagePicker.pendingUris = [createPhotoUri()];

  await renderApp(seeded.device);
  await screen.findByText('The photo you chose was added to your form.');
  await restartAtForm(seeded);

  expect(await screen.findAllByDisplayValue('Answered')).toHaveLength(5);
  expect(listPhotoNames()).toEqual(['Photo 1: Wall']);
});

test('after the document directory has moved, the thumbnail finds its photo', async () => {
  const seeded = await openFormOffline();
  await takePhoto('Door');

  await seeded.device.files.moveDocumentDirectory();
  await restartAtForm(seeded);

  expect(await findImageUri('Photo 1: Door')).toContain(seeded.device.files.documentDirectory);
});

test('after the second of three defects is deleted, the others keep their own photos', async () => {
  const seeded = await seedInspection(
    { status: 'in_progress' },
    createTemplateContent([createField('defects', 'defect_list')]),
  );
  const defect = { location: '', severity: 'routine', responsible: '', dueDate: null };
  await seedAnswers(seeded, seeded.process, {
    'defects.a': { ...defect, description: 'Crack', sortOrder: 1 },
    'defects.b': { ...defect, description: 'Stain', sortOrder: 2 },
    'defects.c': { ...defect, description: 'Hole', sortOrder: 3 },
  });
  const device = await openFormAsWorker(seeded);
  await setConnected(device, false);
  for (const label of ['Defect 1', 'Defect 2', 'Defect 3']) await takePhoto(label);
  const expectedUris = [await findImageUri('Photo 1: Defect 1'), await findImageUri('Photo 1: Defect 3')];

  await press('Remove defect 2');
  await press('Remove');
  await screen.findByText('Saved');
  await restartAtForm({ ...seeded, device });
  await setConnected(device, true);
  await submitForm(seeded);
  await navigateTo(`/processes/${seeded.process.id}/form`);

  expect([await findImageUri('Photo 1: Defect 1'), await findImageUri('Photo 1: Defect 2')]).toEqual(
    expectedUris,
  );
  expect(listPhotoNames()).toHaveLength(2);
});

test('a failed upload shows a retry icon, which uploads the photo', async () => {
  const { device } = await openForm();
  const uploadFile = jest.spyOn(device.files, 'uploadFile').mockResolvedValue(500);
  await takePhoto('Door');
  await screen.findByRole('button', { name: 'Retry upload: Photo 1: Door' });
  uploadFile.mockRestore();

  await press('Retry upload: Photo 1: Door');

  expect(screen.queryByRole('button', { name: /^Retry upload/ })).toBeNull();
  expect(await screen.findByRole('img', { name: 'Uploaded' })).toBeOnTheScreen();
});
