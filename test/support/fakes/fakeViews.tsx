import type { ReactElement } from 'react';
import { Platform, TextInput, View } from 'react-native';

import type { DeviceServices } from '@/services';
import type { PdfViewerProps } from '@/services/printing';
import type { DateTimePickerProps } from '@/services/system';

function FakeDateTimePicker({ onChange }: DateTimePickerProps): ReactElement {
  return <TextInput aria-label="Picker value" onChangeText={(text) => onChange(new Date(text))} />;
}

function FakePdfViewer({ uri }: PdfViewerProps): ReactElement {
  return <View aria-label="PDF viewer" accessibilityHint={uri} />;
}

export const FAKE_VIEWS: Pick<DeviceServices, 'platform' | 'dateTimePicker' | 'PdfViewer'> = {
  platform: Platform.OS === 'android' ? 'android' : 'ios',
  dateTimePicker: {
    presentation: Platform.OS === 'android' ? 'dialog' : 'inline',
    Component: FakeDateTimePicker,
  },
  PdfViewer: FakePdfViewer,
};
