import type { ReactElement } from 'react';
import { useController, useWatch, type Control, type FieldError as InputError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ControlledTextField } from '@/components/ControlledTextField';
import { DateField, TimeField } from '@/components/DateTimeFields';
import { FieldError } from '@/components/FieldFrame';
import { Column, Row } from '@/components/Layout';
import { SectionCard } from '@/components/SectionCard';
import { SelectField } from '@/components/SelectField';
import { SwitchRow } from '@/components/SwitchRow';
import { Tag } from '@/components/Tag';
import { TextField } from '@/components/TextField';
import { getDurationMinutes } from '@/domain/time/duration';
import type { createEntrySchema, EntryErrorCode, EntryFields, EntryInput } from '@/domain/time/entryInput';
import { formatDuration } from '@/i18n/formatDuration';

import { useProcessOptions } from './processLabels';

/** A change of any time can resolve the error of these fields. */
const TIME_RULES = { deps: ['endTime', 'breakText'] satisfies (keyof EntryInput)[] };

interface CardProps {
  control: Control<EntryInput, unknown, EntryFields>;
}

export function EntryTimesCard({
  control,
  schema,
}: CardProps & { schema: ReturnType<typeof createEntrySchema> }): ReactElement {
  const { t } = useTranslation();
  const date = useController({ control, name: 'date', rules: TIME_RULES }).field;
  const startTime = useController({ control, name: 'startTime', rules: TIME_RULES });
  const endTime = useController({ control, name: 'endTime', rules: TIME_RULES });
  const isEndingNextDay = useController({ control, name: 'isEndingNextDay', rules: TIME_RULES }).field;
  const breakText = useController({ control, name: 'breakText' });
  const validFields = schema.safeParse(useWatch({ control })).data;

  function translateError(error: InputError | undefined): string | undefined {
    return error && t(`time.errors.${error.message as EntryErrorCode}`);
  }

  return (
    <SectionCard
      isRaised
      icon="time-outline"
      title={t('time.entry.times')}
      accessory={validFields && <Tag hue="primary" label={formatDuration(getDurationMinutes(validFields))} />}
    >
      <DateField label={t('time.fields.date')} isRequired value={date.value} onChange={date.onChange} />
      <Row gap="md" style={styles.times}>
        {[startTime, endTime].map(({ field, fieldState }) => (
          <Column key={field.name} isFlexible>
            <TimeField
              label={t(`time.fields.${field.name}`)}
              isRequired
              error={field.value ? undefined : translateError(fieldState.error)}
              value={field.value || null}
              onChange={field.onChange}
            />
          </Column>
        ))}
      </Row>
      {/* This error concerns both times, and is too long for half the width. */}
      <FieldError message={endTime.field.value ? translateError(endTime.fieldState.error) : undefined} />
      <SwitchRow
        label={t('time.fields.isEndingNextDay')}
        hint={t('time.entry.nightWorkHint')}
        isOn={isEndingNextDay.value}
        onChange={isEndingNextDay.onChange}
      />
      <TextField
        label={t('time.fields.breakMin')}
        placeholder="0"
        keyboardType="number-pad"
        returnKeyType="done"
        error={translateError(breakText.fieldState.error)}
        value={breakText.field.value}
        onChangeText={breakText.field.onChange}
      />
    </SectionCard>
  );
}

export function EntryWorkCard({ control }: CardProps): ReactElement {
  const { t } = useTranslation();
  const { value: processId, onChange } = useController({ control, name: 'processId' }).field;
  const options = useProcessOptions('all', useWatch({ control, name: 'date' }));
  const isUnlisted = processId !== null && !options.some(({ id }) => id === processId);
  return (
    <SectionCard icon="clipboard-outline" title={t('time.entry.work')}>
      <SelectField
        label={t('time.fields.process')}
        placeholder={t('time.generalWork')}
        emptyText={t('time.entry.noProcesses')}
        options={isUnlisted ? [{ id: processId, label: t('time.earlierProcess') }, ...options] : options}
        selectedId={processId}
        onChange={onChange}
      />
      <ControlledTextField control={control} name="note" label={t('time.fields.note')} multiline />
    </SectionCard>
  );
}

const styles = StyleSheet.create({ times: { alignItems: 'flex-start' } });
