import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, FlatList } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { seedAttachment } from '../../dev/seed/seedProcess';
import { takePhoto } from '../support/captureSteps';
import { createField } from '../support/domainFactories';
import { openFormAsWorker } from '../support/formSteps';
import { enterText, launchAppAs, navigateTo, performAction, press, setConnected } from '../support/renderApp';
import { createImageBytes } from '../support/sampleFiles';
import { createTemplateContent, fetchServerRows, seedInspection } from '../support/seedInspection';

/** Seeds one photo of the door for each caption. */
async function seedPhotos(status, captions, loginName = 'worker') {
  const seeded = await seedInspection({ status }, createTemplateContent([createField('Door', 'photo')]));
  const createdBy = seeded.users[loginName].id;
  await Promise.all(
    captions.map((caption, index) =>
      seedAttachment(seeded, seeded.process, createImageBytes('jpg'), {
        fieldKey: 'Door',
        caption,
        createdBy,
        createdAt: seeded.process.createdAt + index,
      }),
    ),
  );
  return seeded;
}

describe('the editor', () => {
  async function openEditor() {
    const seeded = await seedPhotos('in_progress', [null]);
    const device = await openFormAsWorker(seeded);
    await press('Photo 1: Door');
    await press('Edit photo');
    const image = await screen.findByLabelText('Photo');
    await performAction(() =>
      fireEvent(image, 'load', { nativeEvent: { source: { width: 800, height: 600 } } }),
    );
    return { ...seeded, device };
  }

  test('saves a caption without a new file', async () => {
    const seeded = await openEditor();

    await enterText('Caption', ' Scratched lock ');
    await press('Save');

    await waitFor(async () =>
      expect(await fetchServerRows(seeded, 'attachments', seeded.process.id)).toMatchObject([
        { caption: 'Scratched lock' },
      ]),
    );
  });

  test('applies a rotation and a dragged corner', async () => {
    const { device } = await openEditor();

    await press('Rotate');
    await performAction(() =>
      fireGestureHandler(getByGestureTestId('crop-bottomRight'), [
        { state: State.BEGAN, translationX: 0 },
        { state: State.ACTIVE, translationX: 0 },
        { translationX: -5000 },
      ]),
    );
    await press('Save');

    await screen.findByRole('button', { name: 'Submit' });
    expect(device.capture.imageEditor.requests).toMatchObject([
      { edit: { rotationDegrees: 90, crop: { left: 0, top: 0, right: 0.15, bottom: 1 } } },
    ]);
  });

  test('asks before it discards an edit', async () => {
    await openEditor();

    await press('Rotate');
    await press('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('the viewer', () => {
  async function reviewSecondPhoto() {
    const { users, process } = await seedPhotos('submitted', ['Lock', 'Hinge', 'Frame']);
    await launchAppAs(users.manager, `/processes/${process.id}/form`);
    await press('Photo 2: Door');
    await screen.findByRole('img', { name: 'Hinge' });
  }

  test('opens at the tapped photo and pages to the next', async () => {
    await reviewSecondPhoto();
    expect(screen.getByText('2 of 3')).toBeOnTheScreen();

    await press('Next photo');

    expect(screen.getByText('3 of 3')).toBeOnTheScreen();
  });

  test('follows a swipe to the previous photo', async () => {
    await reviewSecondPhoto();
    const { width, height } = Dimensions.get('window');

    await performAction(() =>
      fireEvent.scroll(screen.getByRole('img', { name: 'Hinge' }), {
        nativeEvent: {
          contentOffset: { x: 0, y: 0 },
          contentSize: { width: 3 * width, height },
          layoutMeasurement: { width, height },
        },
      }),
    );

    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  });

  test.each([
    ['a pinch', 'zoom-pinch', [{ scale: 1 }, { scale: 1 }, { scale: 2 }]],
    ['a double tap', 'zoom-double-tap', [{ x: 100, y: 100 }]],
  ])('stops paging while %s has zoomed the photo', async (_, testId, events) => {
    await openFormAsWorker(await seedPhotos('in_progress', ['Lock']));
    await press('Photo 1: Door');
    await screen.findByRole('img', { name: 'Lock' });
    expect(screen.UNSAFE_getByType(FlatList).props.scrollEnabled).toBe(true);

    await performAction(() => fireGestureHandler(getByGestureTestId(testId), events));

    await waitFor(() => expect(screen.UNSAFE_getByType(FlatList).props.scrollEnabled).toBe(false));
  });

  test('offers no change on a read-only form', async () => {
    await reviewSecondPhoto();

    expect(screen.queryByRole('button', { name: /^(Edit|Remove) photo$/ })).toBeNull();
  });

  test('offers no change of the photo of a previous assignee', async () => {
    await openFormAsWorker(await seedPhotos('in_progress', [null], 'secondWorker'));

    await press('Photo 1: Door');

    await screen.findByText('Only Aylin Demir, who added this photo, can change it.');
    expect(screen.queryByRole('button', { name: /^(Edit|Remove) photo$/ })).toBeNull();
  });

  test('deletes an unsynced photo after a confirmation', async () => {
    await setConnected(await openFormAsWorker(await seedPhotos('in_progress', [])), false);
    await takePhoto('Door');
    await press('Photo 1: Door');

    await press('Remove photo');
    await press('Delete');

    await screen.findByRole('button', { name: 'Add photo: Door' });
    expect(screen.queryByRole('button', { name: 'Photo 1: Door' })).toBeNull();
  });

  test('says that a photo is not on the phone, and loads it after reconnecting', async () => {
    const { users, process } = await seedPhotos('approved', ['Lock']);
    const device = await launchAppAs(users.worker);
    await setConnected(device, false);
    await navigateTo(`/processes/${process.id}/form`);
    await press('Photo 1: Door');
    await screen.findByRole('heading', { name: 'Not on this phone' });

    await setConnected(device, true);

    expect(await screen.findByRole('img', { name: 'Lock' })).toBeOnTheScreen();
  });
});
