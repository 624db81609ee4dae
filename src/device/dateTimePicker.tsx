import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DateTimePicker, DateTimePickerProps } from '@/services/system';

function AndroidPicker({ mode, value, onChange, onDismiss }: DateTimePickerProps): ReactElement {
  return (
    <NativeDateTimePicker
      mode={mode}
      value={value}
      onValueChange={(_event, date) => onChange(date)}
      onDismiss={onDismiss}
    />
  );
}

function IosPicker({
  mode,
  value,
  locale,
  isDark,
  accentColor,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <NativeDateTimePicker
      mode={mode}
      value={value}
      display={mode === 'date' ? 'inline' : 'spinner'}
      locale={locale}
      themeVariant={isDark ? 'dark' : 'light'}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

export const dateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Component: AndroidPicker }
    : { presentation: 'inline', Component: IosPicker };
