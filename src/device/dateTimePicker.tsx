import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePicker, DateTimePickerProps } from '@/services/system';

/** Opens the dialog once. The library's component resets the user's selection whenever a callback prop changes. */
function AndroidPicker({ mode, value, onChange, onDismiss }: DateTimePickerProps): null {
  const timestamp = value.getTime();
  const reportValue = useEffectEvent(onChange);
  const reportDismissal = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: new Date(timestamp),
      onValueChange: (_event, date) => reportValue(date),
      onDismiss: () => reportDismissal(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, timestamp]);

  return null;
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
      style={styles.iosPicker}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

export const dateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Component: AndroidPicker }
    : { presentation: 'inline', Component: IosPicker };

const styles = StyleSheet.create({
  // The picker has a fixed width, which can exceed that of a dialog's content.
  iosPicker: { alignSelf: 'center' },
});
