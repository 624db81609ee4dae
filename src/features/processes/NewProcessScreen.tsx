import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/PillButton';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionCard } from '@/components/SectionCard';
import { SelectField } from '@/components/SelectField';
import { StackScreen } from '@/components/StackScreen';
import { addDays } from '@/domain/calendarDate';
import { newProcessSchema } from '@/domain/processes/process';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useAppSelector, useAppStore } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { createProcesses } from '@/redux/processThunks';
import { selectProcess } from '@/redux/selectors/processes';
import { useServices } from '@/services/ServicesContext';

import { RoleGate } from '../shell/RoleGate';
import { AssignmentCard } from './AssignmentCard';
import {
  selectLatestTemplates,
  selectPropertyOptions,
  useTemplateOptions,
  useUnitOptions,
} from './processOptions';

const formSchema = newProcessSchema.omit({ id: true, templateVersion: true });

export interface NewProcessScreenProps {
  /** Preselects the site. */
  propertyId?: string;
  unitId?: string;
}

function NewProcessForm({ propertyId = '', unitId }: NewProcessScreenProps): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const today = useToday();
  const templates = useAppSelector(selectLatestTemplates);
  // One ID per visit, so that a double tap cannot create two processes.
  const [processId] = useState(useServices().createId);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      templateId: '',
      propertyId,
      unitId: unitId ?? null,
      assigneeId: null,
      dueDate: addDays(today, 1),
      contactIds: [],
    },
  });
  const { allowLeaving } = useDiscardPrompt(form.formState.isDirty);
  const template = useController({ control: form.control, name: 'templateId' });
  const property = useController({ control: form.control, name: 'propertyId' });
  const unit = useController({ control: form.control, name: 'unitId' });
  const templateOptions = useTemplateOptions();
  const propertyOptions = useAppSelector(selectPropertyOptions);
  const unitOptions = useUnitOptions(property.field.value);

  function changeProperty(selectedId: string | null): void {
    property.field.onChange(selectedId);
    form.setValue('unitId', null);
    form.setValue('contactIds', []);
  }

  const submitForm = form.handleSubmit((values) => {
    const templateVersion = templates.find(({ templateId }) => templateId === values.templateId)?.version;
    if (!templateVersion || selectProcess(store.getState(), processId)) return;
    store.dispatch(createProcesses([{ ...values, id: processId, templateVersion }]));
    allowLeaving();
    router.replace(`/processes/${processId}`);
  });

  return (
    <StackScreen
      title={t('processes.newProcess')}
      hasOverlap
      footer={<PillButton isFlexible label={t('processes.editor.create')} onPress={submitForm} />}
    >
      <ScrollBody>
        <SectionCard isRaised icon="clipboard-outline" title={t('processes.editor.whatAndWhere')}>
          <SelectField
            label={t('processes.fields.template')}
            isRequired
            error={template.fieldState.error && t('processes.editor.chooseTemplate')}
            emptyText={t('processes.editor.noTemplates')}
            options={templateOptions}
            selectedId={template.field.value}
            onChange={template.field.onChange}
          />
          <SelectField
            label={t('processes.fields.property')}
            isRequired
            error={property.fieldState.error && t('processes.editor.chooseProperty')}
            emptyText={t('processes.editor.noProperties')}
            options={propertyOptions}
            selectedId={property.field.value}
            onChange={changeProperty}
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
        </SectionCard>
        <FormProvider {...form}>
          <AssignmentCard propertyId={property.field.value} unitId={unit.field.value} />
        </FormProvider>
      </ScrollBody>
    </StackScreen>
  );
}

export function NewProcessScreen(screenProps: NewProcessScreenProps): ReactElement {
  return (
    <RoleGate minimumRole="manager">
      <NewProcessForm {...screenProps} />
    </RoleGate>
  );
}
