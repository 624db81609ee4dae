import { renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { ConfirmationContext } from '@/hooks/useConfirm';
import { createI18n } from '@/i18n/createI18n';
import { ServicesContext } from '@/services/ServicesContext';

import { createFakeCapture } from '../../../test/support/fakes/FakeCapture';
import { FakeLinkOpener } from '../../../test/support/fakes/FakeLinkOpener';
import { usePhotoPicker } from './usePhotoPicker';

function renderDeniedPicker({ isDialogConfirmed = false } = {}) {
  const services = { capture: createFakeCapture(), links: new FakeLinkOpener() };
  services.capture.camera.promptResult = 'denied';
  const confirm = jest.fn().mockResolvedValue(isDialogConfirmed);
  const i18n = createI18n('en');
  const { result } = renderHook(usePhotoPicker, {
    wrapper: ({ children }) => (
      <I18nextProvider i18n={i18n}>
        <ServicesContext value={services}>
          <ConfirmationContext value={confirm}>{children}</ConfirmationContext>
        </ServicesContext>
      </I18nextProvider>
    ),
  });
  return { ...result.current, confirm, links: services.links };
}

describe('with the camera permission denied', () => {
  test('the camera returns no photo, and a dialog explains why', async () => {
    const { pickPhotos, confirm } = renderDeniedPicker();

    expect(await pickPhotos('camera', 1)).toEqual([]);
    expect(confirm.mock.calls).toMatchObject([[{ title: 'Camera access is off' }]]);
  });

  test('confirming the dialog opens the system settings', async () => {
    const { pickPhotos, links } = renderDeniedPicker({ isDialogConfirmed: true });

    await pickPhotos('camera', 1);

    expect(links.settingsOpenCount).toBe(1);
  });

  test('cancelling the dialog does not open the system settings', async () => {
    const { pickPhotos, links } = renderDeniedPicker();

    await pickPhotos('camera', 1);

    expect(links.settingsOpenCount).toBe(0);
  });

  test('the library still returns photos', async () => {
    const { pickPhotos } = renderDeniedPicker();

    expect(await pickPhotos('library', 1)).toHaveLength(1);
  });
});
