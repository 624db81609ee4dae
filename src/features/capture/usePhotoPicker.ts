import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/useConfirm';
import { useServices } from '@/services/ServicesContext';

export interface PhotoPicker {
  /** Returns the URIs of temporary, resized JPEGs, and none if the user cancels or denies access. */
  pickPhotos: (source: 'camera' | 'library', maxCount: number) => Promise<string[]>;
}

/** Gets photos from the system's camera or library. A form field uses `PhotoStrip` instead. */
export function usePhotoPicker(): PhotoPicker {
  const { t } = useTranslation();
  const { capture, links } = useServices();
  const confirm = useConfirm();

  async function launchCamera(): Promise<string[]> {
    if ((await capture.camera.requestPermission()) === 'granted') return capture.imagePicker.launchCamera();
    const isConfirmed = await confirm({
      icon: 'camera-outline',
      hue: 'warning',
      title: t('capture.permission.title'),
      body: t('capture.permission.body'),
      confirmLabel: t('common.openSettings'),
    });
    if (isConfirmed) await links.openSettings();
    return [];
  }

  return {
    async pickPhotos(source, maxCount) {
      const sourceUris = await (source === 'camera'
        ? launchCamera()
        : capture.imagePicker.launchLibrary(maxCount));
      const photoUris: string[] = [];
      // In sequence, so that only one decoded image is in memory.
      for (const sourceUri of sourceUris.slice(0, maxCount)) {
        photoUris.push(await capture.imageEditor.createPhoto(sourceUri));
        capture.deleteTemporaryImage(sourceUri);
      }
      return photoUris;
    },
  };
}
