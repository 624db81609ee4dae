import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { DateField } from '@/components/DateTimeFields';
import { EditorScreen } from '@/components/EditorScreen';
import { SectionCard } from '@/components/SectionCard';
import { SelectField } from '@/components/SelectField';
import { PROCESS_KINDS } from '@/domain/entities/template';
import { logQuerySchema, MAX_LOG_YEAR_COUNT, type LogQuery } from '@/domain/overview/propertyLog';
import { getMonthStart } from '@/domain/time/periods';
import { useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { KIND_APPEARANCES } from '@/theme/appearances';

import { selectPropertyOptions } from '../../processes/processOptions';
import { OfflineNotice } from '../../shell/OfflineNotice';

const DEFAULT_MONTH_OFFSET = -3;

export function LogQueryScreen({ propertyId = '' }: { propertyId?: string }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const propertyOptions = useAppSelector(selectPropertyOptions);
  const { control, handleSubmit } = useForm<LogQuery>({
    resolver: zodResolver(logQuerySchema),
    defaultValues: { propertyId, firstDate: getMonthStart(today, DEFAULT_MONTH_OFFSET), lastDate: today },
  });
  const kindOptions = PROCESS_KINDS.map((kind) => ({
    id: kind,
    label: t(`terms.kind.${kind}`),
    tile: KIND_APPEARANCES[kind],
  }));
  const selectFields = [
    { name: 'propertyId', label: t('tasks.filters.property'), options: propertyOptions },
    { name: 'kind', label: t('tasks.filters.kind'), options: kindOptions },
  ] as const;

  return (
    <EditorScreen
      title={t('overview.log.title')}
      submitLabel={t('overview.log.create')}
      onSubmit={handleSubmit((params) => router.navigate({ pathname: '/overview/log-entries', params }))}
    >
      <SectionCard isRaised>
        <AppText color="secondaryText">{t('overview.log.introduction')}</AppText>
        <OfflineNotice hue="warning" body={t('overview.log.offline')} />
        {selectFields.map(({ name, ...fieldProps }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field, fieldState }) => (
              <SelectField
                {...fieldProps}
                isRequired
                selectedId={field.value}
                onChange={field.onChange}
                error={fieldState.error && t('common.required')}
              />
            )}
          />
        ))}
        {(['firstDate', 'lastDate'] as const).map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            rules={{ deps: ['firstDate', 'lastDate'] }}
            render={({ field, fieldState }) => (
              <DateField
                label={t(`overview.log.${name}`)}
                isRequired
                value={field.value}
                onChange={field.onChange}
                error={
                  fieldState.error && t(`overview.log.errors.${name}`, { yearCount: MAX_LOG_YEAR_COUNT })
                }
              />
            )}
          />
        ))}
      </SectionCard>
    </EditorScreen>
  );
}
