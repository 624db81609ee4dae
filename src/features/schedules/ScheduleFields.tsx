import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ChipGroup, ChoiceChip } from '@/components/ChoiceChip';
import { DateField } from '@/components/DateTimeFields';
import { FieldFrame } from '@/components/FieldFrame';
import { SectionCard } from '@/components/SectionCard';
import { SelectField } from '@/components/SelectField';
import { SwitchRow } from '@/components/SwitchRow';
import { addDays } from '@/domain/calendarDate';
import { FREQUENCIES, type ScheduleSettings } from '@/domain/entities/schedule';
import { findNextDate, GENERATION_DAY_COUNT } from '@/domain/schedules/occurrences';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';

import { PropertiesField, TemplateField } from '../processes/ProcessFields';
import { useAssigneeOptions } from '../processes/processOptions';
import { SiteOrderCard } from './SiteOrderCard';
import { useLatestTemplate } from './useLatestTemplate';

interface ScheduleFieldsProps {
  control: Control<ScheduleSettings>;
  isNew: boolean;
}

function RecurrenceFields({ control }: Pick<ScheduleFieldsProps, 'control'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const frequency = useController({ control, name: 'frequency' }).field;
  const startDate = useController({ control, name: 'startDate' }).field;
  const recurrence = { frequency: frequency.value, startDate: startDate.value, isPaused: false };
  const firstDate = findNextDate(recurrence, useToday());
  const secondDate = firstDate && findNextDate(recurrence, addDays(firstDate, 1));
  return (
    <>
      <FieldFrame
        label={t('schedules.editor.repeats')}
        hint={firstDate ? undefined : t('schedules.editor.onDemandHint')}
      >
        <ChipGroup role="radiogroup">
          {FREQUENCIES.map((option) => (
            <ChoiceChip
              key={option}
              label={t(`schedules.frequency.${option}`)}
              isSelected={option === frequency.value}
              onPress={() => frequency.onChange(option)}
            />
          ))}
        </ChipGroup>
      </FieldFrame>
      {firstDate && secondDate && (
        <DateField
          label={t('schedules.editor.startDate')}
          isRequired
          hint={t('schedules.editor.nextDates', {
            dates: `${formatDate(firstDate)}, ${formatDate(secondDate)}`,
            dayCount: GENERATION_DAY_COUNT,
          })}
          value={startDate.value}
          onChange={startDate.onChange}
        />
      )}
    </>
  );
}

export function ScheduleFields({ control, isNew }: ScheduleFieldsProps): ReactElement {
  const { t } = useTranslation();
  const template = useController({ control, name: 'templateId' });
  const properties = useController({ control, name: 'propertyIds' });
  const assignee = useController({ control, name: 'assigneeId' });
  const isPaused = useController({ control, name: 'isPaused' }).field;
  const templateTitle = useLatestTemplate(template.field.value)?.title;
  const assigneeOptions = useAssigneeOptions();
  return (
    <>
      <SectionCard isRaised icon="clipboard-outline" title={t('processes.editor.whatAndWhere')}>
        {isNew ? (
          <TemplateField
            templateId={template.field.value}
            isInvalid={template.fieldState.invalid}
            onChange={template.field.onChange}
          />
        ) : (
          <FieldFrame label={t('processes.fields.template')}>
            <AppText variant="input">{templateTitle}</AppText>
          </FieldFrame>
        )}
        <PropertiesField
          isMultiple
          propertyIds={properties.field.value}
          isInvalid={properties.fieldState.invalid}
          onChange={properties.field.onChange}
        />
      </SectionCard>
      <SectionCard icon="people-outline" title={t('processes.editor.whoAndWhen')}>
        <SelectField
          label={t('processes.fields.assignee')}
          isRequired
          error={assignee.fieldState.error && t('schedules.editor.chooseAssignee')}
          options={assigneeOptions}
          selectedId={assignee.field.value}
          onChange={assignee.field.onChange}
        />
        <RecurrenceFields control={control} />
        {!isNew && (
          <SwitchRow
            label={t('schedules.paused')}
            hint={t('schedules.editor.pauseHint')}
            isOn={isPaused.value}
            onChange={isPaused.onChange}
          />
        )}
      </SectionCard>
      {properties.field.value.length > 1 && (
        <SiteOrderCard propertyIds={properties.field.value} onChange={properties.field.onChange} />
      )}
    </>
  );
}
