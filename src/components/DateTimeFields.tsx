import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toCalendarDate, toLocalDate } from '@/domain/calendarDate';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/services/ServicesContext';
import { useTheme } from '@/theme';

import { ActionDialog } from './ActionDialog';
import type { FieldFrameProps } from './FieldFrame';
import { PickerField } from './PickerField';

/** A time of day is picked on a date without a daylight-saving change, so that every time exists once. */
const TIME_REFERENCE_DATE = '2001-01-15';

interface PickerDialogProps {
  title: string;
  mode: 'date' | 'time';
  initialValue: Date;
  onClose: (pickedValue: Date | null) => void;
}

function PickerDialog({ title, mode, initialValue, onClose }: PickerDialogProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { colors, isDark } = useTheme();
  const { presentation, Component } = useServices().dateTimePicker;
  const [value, setValue] = useState(initialValue);
  const pickerProps = {
    mode,
    value,
    locale: language === 'en' ? 'en-GB' : language,
    isDark,
    accentColor: colors.primary,
    onDismiss: () => onClose(null),
  };
  if (presentation === 'dialog') return <Component {...pickerProps} onChange={onClose} />;
  return (
    <ActionDialog
      title={title}
      confirmLabel={t('common.done')}
      onConfirm={() => onClose(value)}
      onCancel={() => onClose(null)}
    >
      <Component {...pickerProps} onChange={setValue} />
    </ActionDialog>
  );
}

interface DateTimeFieldProps extends FieldFrameProps {
  value: string | null;
  onChange: (value: string) => void;
  onClear?: () => void;
}

/** `value` is a calendar date, `YYYY-MM-DD`. */
export function DateField({ value, onChange, ...fieldProps }: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { clock } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  function closePicker(date: Date | null): void {
    setIsOpen(false);
    if (date) onChange(toCalendarDate(date));
  }
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-outline"
        valueText={value ? formatDate(value) : null}
        placeholder={t('common.chooseDate')}
        onOpen={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerDialog
          title={fieldProps.label}
          mode="date"
          initialValue={toLocalDate(value ?? toCalendarDate(clock.getTime()))}
          onClose={closePicker}
        />
      )}
    </>
  );
}

/** `value` is a time of day, `HH:mm`. */
export function TimeField({ value, onChange, ...fieldProps }: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  function closePicker(time: Date | null): void {
    setIsOpen(false);
    if (time) onChange(dayjs(time).format('HH:mm'));
  }
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="time-outline"
        valueText={value}
        placeholder={t('common.chooseTime')}
        onOpen={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerDialog
          title={fieldProps.label}
          mode="time"
          initialValue={dayjs(`${TIME_REFERENCE_DATE} ${value ?? '08:00'}`).toDate()}
          onClose={closePicker}
        />
      )}
    </>
  );
}
