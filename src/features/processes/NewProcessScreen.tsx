import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/EditorScreen';
import { Notice } from '@/components/Notice';
import { SectionCard } from '@/components/SectionCard';
import { SelectField } from '@/components/SelectField';
import { goBack } from '@/components/StackScreen';
import { SwitchRow } from '@/components/SwitchRow';
import { addDays } from '@/domain/calendarDate';
import { scheduleSettingsSchema } from '@/domain/entities/schedule';
import { newProcessSchema } from '@/domain/processes/process';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useAppSelector, useAppStore } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';
import { createProcesses } from '@/redux/processThunks';
import { selectProcess, selectSiteLabel } from '@/redux/selectors/processes';
import { useServices } from '@/services/ServicesContext';

import { SchedulesLink } from '../schedules/SchedulesLink';
import { useLatestTemplate } from '../schedules/useLatestTemplate';
import { RoleGate } from '../shell/RoleGate';
import { AssignmentCard } from './AssignmentCard';
import { PropertiesField, TemplateField } from './ProcessFields';
import { useUnitOptions } from './processOptions';

const formSchema = newProcessSchema
  .omit({ id: true, templateVersion: true, propertyId: true })
  .extend({ propertyIds: scheduleSettingsSchema.shape.propertyIds });

export interface NewProcessScreenProps {
  /** Preselects the site. */
  propertyId?: string;
  unitId?: string;
  /** Makes the process a follow-up, whose site is fixed. */
  followUpDefectIds?: string[];
}

function NewProcessForm({ propertyId, unitId, followUpDefectIds }: NewProcessScreenProps): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { showSuccess } = useToast();
  const store = useAppStore();
  const today = useToday();
  const initialSiteLabel = useAppSelector((state) =>
    selectSiteLabel(state, { propertyId: propertyId ?? '', unitId: unitId ?? null }),
  );
  // One ID per visit, so that a double tap cannot create the processes twice.
  const [firstProcessId] = useState(createId);
  const [isMultiple, setIsMultiple] = useState(false);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      templateId: '',
      propertyIds: propertyId ? [propertyId] : [],
      unitId: unitId ?? null,
      assigneeId: null,
      dueDate: addDays(today, 1),
      contactIds: [],
    },
  });
  const { allowLeaving } = useDiscardPrompt(form.formState.isDirty);
  const template = useController({ control: form.control, name: 'templateId' });
  const properties = useController({ control: form.control, name: 'propertyIds' });
  const unit = useController({ control: form.control, name: 'unitId' });
  const templateVersion = useLatestTemplate(template.field.value)?.version;
  const singlePropertyId = isMultiple ? null : (properties.field.value[0] ?? null);
  const unitOptions = useUnitOptions(singlePropertyId);

  function changeProperties(propertyIds: string[]): void {
    properties.field.onChange(propertyIds);
    form.setValue('unitId', null);
    form.setValue('contactIds', []);
  }

  function changeIsMultiple(isNowMultiple: boolean): void {
    setIsMultiple(isNowMultiple);
    changeProperties(properties.field.value.slice(0, 1));
  }

  const submitForm = form.handleSubmit(({ propertyIds, ...values }) => {
    if (!templateVersion || selectProcess(store.getState(), firstProcessId)) return;
    const newProcesses = propertyIds.map((id, index) => ({
      ...values,
      id: index === 0 ? firstProcessId : createId(),
      propertyId: id,
      templateVersion,
    }));
    store.dispatch(createProcesses(newProcesses, followUpDefectIds));
    allowLeaving();
    if (newProcesses.length === 1) {
      router.replace(`/processes/${firstProcessId}`);
    } else {
      goBack();
      showSuccess(t('processes.editor.created', { processCount: newProcesses.length }));
    }
  });

  return (
    <EditorScreen
      title={t('processes.newProcess')}
      submitLabel={t('processes.editor.create')}
      onSubmit={submitForm}
    >
      <SectionCard isRaised icon="clipboard-outline" title={t('processes.editor.whatAndWhere')}>
        <TemplateField
          templateId={template.field.value}
          isInvalid={template.fieldState.invalid}
          onChange={template.field.onChange}
        />
        {followUpDefectIds ? (
          <Notice
            icon="flag-outline"
            hue="navy"
            title={t('processes.editor.followUp', { count: followUpDefectIds.length })}
            body={initialSiteLabel}
          />
        ) : (
          <>
            <PropertiesField
              isMultiple={isMultiple}
              propertyIds={properties.field.value}
              isInvalid={properties.fieldState.invalid}
              onChange={changeProperties}
            />
            {unitOptions.length > 0 && (
              <SelectField
                label={t('processes.fields.unit')}
                placeholder={t('processes.editor.wholeProperty')}
                options={unitOptions}
                selectedId={unit.field.value}
                onChange={unit.field.onChange}
              />
            )}
            <SwitchRow
              label={t('processes.editor.severalProperties')}
              hint={t('processes.editor.severalPropertiesHint')}
              isOn={isMultiple}
              onChange={changeIsMultiple}
            />
          </>
        )}
      </SectionCard>
      <FormProvider {...form}>
        <AssignmentCard propertyId={singlePropertyId} unitId={unit.field.value} />
      </FormProvider>
      {!followUpDefectIds && <SchedulesLink />}
    </EditorScreen>
  );
}

export function NewProcessScreen(screenProps: NewProcessScreenProps): ReactElement {
  return (
    <RoleGate minimumRole="manager">
      <NewProcessForm {...screenProps} />
    </RoleGate>
  );
}
