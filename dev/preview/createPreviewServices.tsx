import dayjs from 'dayjs';
import type { ReactElement } from 'react';

import type { GpsFix } from '@/domain/forms/gps';
import type { DeviceServices } from '@/services';
import type { DateTimePickerProps, LocationProvider } from '@/services/system';

import { previewCapture } from './previewCapture';
import { previewPrinter } from './previewPrinter';
import { createPreviewFileStore, createPreviewStorage } from './previewStorage';

function getSampleFix(): Promise<GpsFix> {
  return Promise.resolve({ lat: 52.56712, lng: 13.40558, accuracyM: 9, fixTime: Date.now() });
}

const previewLocation: LocationProvider = {
  async requestAccess() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'denied' ? 'permission_denied' : 'granted';
  },
  getCurrentFix: getSampleFix,
  getLastKnownFix: getSampleFix,
};

function PreviewDateTimePicker({ mode, value, isDark, onChange }: DateTimePickerProps): ReactElement {
  const parts = { date: dayjs(value).format('YYYY-MM-DD'), time: dayjs(value).format('HH:mm') };
  return (
    <input
      type={mode}
      aria-label="Picker value"
      defaultValue={parts[mode]}
      style={{ font: '20px sans-serif', padding: 12, colorScheme: isDark ? 'dark' : 'light' }}
      onChange={({ target }) => {
        const picked = { ...parts, [mode]: target.value };
        if (target.value) onChange(new Date(`${picked.date}T${picked.time}`));
      }}
    />
  );
}

/** Replaces the device services that a browser lacks. */
export function createPreviewServices(phoneServices: DeviceServices): DeviceServices {
  return {
    ...phoneServices,
    storage: createPreviewStorage(),
    files: createPreviewFileStore(),
    location: previewLocation,
    haptics: { play: () => undefined },
    setColorScheme: () => undefined,
    links: { ...phoneServices.links, openSettings: () => Promise.resolve() },
    dateTimePicker: { presentation: 'inline', Component: PreviewDateTimePicker },
    documents: {
      ...phoneServices.documents,
      shareFile(uri, { format, title }) {
        Object.assign(document.createElement('a'), { href: uri, download: `${title}.${format}` }).click();
        return Promise.resolve();
      },
    },
    capture: previewCapture,
    printer: previewPrinter,
  };
}
