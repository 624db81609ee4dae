import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/DateTimeFields';
import { SectionCard } from '@/components/SectionCard';
import { MultiSelectField, SelectField } from '@/components/SelectField';
import { MAX_PROCESS_CONTACT_COUNT } from '@/domain/limits';
import { newProcessSchema, type NewProcess } from '@/domain/processes/process';

import { useAssigneeOptions, useContactOptions } from './processOptions';

export const assignmentSchema = newProcessSchema.pick({ assigneeId: true, dueDate: true, contactIds: true });
export type Assignment = Pick<NewProcess, 'assigneeId' | 'dueDate' | 'contactIds'>;

interface AssignmentCardProps {
  propertyId: string | null;
  unitId: string | null;
  isAssigneeRequired?: boolean;
}

/** Edits the `Assignment` fields of the surrounding `FormProvider`. */
export function AssignmentCard({
  propertyId,
  unitId,
  isAssigneeRequired,
}: AssignmentCardProps): ReactElement {
  const { t } = useTranslation();
  const assigneeOptions = useAssigneeOptions();
  const contactOptions = useContactOptions(propertyId, unitId);
  const assignee = useController<Assignment, 'assigneeId'>({ name: 'assigneeId' }).field;
  const dueDate = useController<Assignment, 'dueDate'>({ name: 'dueDate' }).field;
  const contacts = useController<Assignment, 'contactIds'>({ name: 'contactIds' });
  return (
    <SectionCard icon="people-outline" title={t('processes.editor.whoAndWhen')}>
      <SelectField
        label={t('processes.fields.assignee')}
        isRequired={isAssigneeRequired}
        placeholder={t('processes.unassigned')}
        hint={assignee.value ? undefined : t('processes.editor.draftHint')}
        options={assigneeOptions}
        selectedId={assignee.value}
        onChange={assignee.onChange}
      />
      <DateField
        label={t('processes.fields.dueDate')}
        isRequired
        value={dueDate.value}
        onChange={dueDate.onChange}
      />
      <MultiSelectField
        label={t('processes.fields.contacts')}
        placeholder={t('processes.editor.noContacts')}
        hint={t('processes.editor.contactsHint')}
        error={
          contacts.fieldState.error &&
          t('processes.editor.tooManyContacts', { maxCount: MAX_PROCESS_CONTACT_COUNT })
        }
        emptyText={t('processes.editor.noContactsAvailable')}
        options={contactOptions}
        selectedIds={contacts.field.value}
        onChange={contacts.field.onChange}
      />
    </SectionCard>
  );
}
