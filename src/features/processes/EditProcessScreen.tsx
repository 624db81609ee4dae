import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'lodash.isequal';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/EditorScreen';
import { goBack } from '@/components/StackScreen';
import type { ProcessChange } from '@/domain/processes/events';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useAppDispatch } from '@/hooks/useStore';
import { changeProcess } from '@/redux/processThunks';

import { RoleGate } from '../shell/RoleGate';
import { AssignmentCard, assignmentSchema, type Assignment } from './AssignmentCard';
import { ProcessGate, type LoadedProcess } from './ProcessGate';

type AssignmentChange = Extract<ProcessChange, { type: 'assign' | 'reschedule' | 'set_contacts' }>;

/** The assignment comes last, so that its e-mail names the new due date. */
function listChanges(
  initial: Assignment,
  { assigneeId, dueDate, contactIds }: Assignment,
): AssignmentChange[] {
  const changes: AssignmentChange[] = [];
  if (dueDate !== initial.dueDate) changes.push({ type: 'reschedule', dueDate });
  if (!isEqual(contactIds, initial.contactIds)) changes.push({ type: 'set_contacts', contactIds });
  if (assigneeId && assigneeId !== initial.assigneeId) changes.push({ type: 'assign', assigneeId });
  return changes;
}

function EditProcessForm({ process, template }: LoadedProcess): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [initial] = useState<Assignment>({
    assigneeId: process.assigneeId,
    dueDate: process.dueDate,
    contactIds: process.contactIds,
  });
  const form = useForm({ resolver: zodResolver(assignmentSchema), defaultValues: initial });
  const { isDirty, isSubmitSuccessful } = form.formState;
  const { allowLeaving } = useDiscardPrompt(isDirty);

  const submitForm = form.handleSubmit((assignment) => {
    for (const change of listChanges(initial, assignment)) dispatch(changeProcess(process.id, change));
    allowLeaving();
    goBack();
  });

  return (
    <EditorScreen
      title={t('processes.actions.edit')}
      subtitle={template.title}
      isSubmitDisabled={isSubmitSuccessful}
      onSubmit={submitForm}
    >
      <FormProvider {...form}>
        <AssignmentCard
          propertyId={process.propertyId}
          unitId={process.unitId}
          isAssigneeRequired={process.assigneeId !== null}
        />
      </FormProvider>
    </EditorScreen>
  );
}

export function EditProcessScreen({ processId }: { processId: string }): ReactElement {
  return (
    <RoleGate minimumRole="manager">
      <ProcessGate processId={processId}>{(loaded) => <EditProcessForm {...loaded} />}</ProcessGate>
    </RoleGate>
  );
}
