import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledTextField } from '@/components/ControlledTextField';
import { EditorScreen } from '@/components/EditorScreen';
import { EmptyStateScreen } from '@/components/EmptyStateScreen';
import { getNextKeyProps } from '@/components/getNextKeyProps';
import type { Option } from '@/components/OptionSheet';
import { SectionCard } from '@/components/SectionCard';
import { SelectField } from '@/components/SelectField';
import { goBack } from '@/components/StackScreen';
import { contactEmailSchema } from '@/domain/commands/messageCommands';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { selectSiteLabel } from '@/redux/selectors/processes';
import { selectCurrentUser } from '@/redux/selectors/session';
import { selectIsOffline } from '@/redux/selectors/syncStatus';

import { ProcessGate, type LoadedProcess } from '../processes/ProcessGate';
import { useProcessContacts } from '../processes/useProcessContacts';
import { useProcessPermissions } from '../processes/useProcessPermissions';
import { RoleGate } from '../shell/RoleGate';
import { sendContactEmail } from './sendContactEmail';

function EmailForm({
  process,
  template,
  recipients,
}: LoadedProcess & { recipients: Option[] }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showSuccess } = useToast();
  const { email: replyAddress } = useAppSelector(selectCurrentUser);
  const siteLabel = useAppSelector((state) => selectSiteLabel(state, process));
  const isOffline = useAppSelector(selectIsOffline);
  const onlyRecipient = recipients.length === 1 ? recipients[0] : undefined;
  const { control, formState, handleSubmit, setFocus } = useForm({
    // The inputs enforce the maximum lengths, so a value can only be missing.
    resolver: zodResolver(contactEmailSchema, { error: () => t('common.required') }),
    defaultValues: {
      contactId: onlyRecipient?.id ?? '',
      subject: `${template.title}: ${siteLabel}`.slice(0, MAX_NAME_LENGTH),
      text: '',
    },
  });
  const { allowLeaving } = useDiscardPrompt(formState.isDirty);

  const submitForm = handleSubmit((email) => {
    dispatch(sendContactEmail(process.id, email));
    showSuccess(t(isOffline ? 'messages.email.queuedOffline' : 'messages.email.queued'));
    allowLeaving();
    goBack();
  });

  return (
    <EditorScreen
      title={t('messages.email.title')}
      subtitle={siteLabel}
      submitIcon="paper-plane-outline"
      submitLabel={t('messages.email.send')}
      isSubmitDisabled={formState.isSubmitSuccessful}
      onSubmit={submitForm}
    >
      <SectionCard isRaised>
        <Controller
          control={control}
          name="contactId"
          render={({ field, fieldState }) => (
            <SelectField
              label={t('messages.email.recipient')}
              isRequired
              options={recipients}
              selectedId={field.value}
              onChange={field.onChange}
              hint={recipients.find(({ id }) => id === field.value)?.detail}
              error={fieldState.error?.message}
            />
          )}
        />
        <ControlledTextField
          control={control}
          name="subject"
          label={t('messages.email.subject')}
          isRequired
          {...getNextKeyProps(setFocus, 'text')}
        />
        <ControlledTextField
          control={control}
          name="text"
          label={t('messages.email.text')}
          hint={t('messages.email.replyHint', { email: replyAddress })}
          isRequired
          multiline
          isTall
        />
      </SectionCard>
    </EditorScreen>
  );
}

function ContactEmail({ process, template }: LoadedProcess): ReactElement {
  const { t } = useTranslation();
  const { canRequest } = useProcessPermissions(process);
  const recipients = useProcessContacts(process).flatMap(({ id, name, email }): Option[] =>
    email ? [{ id, label: name, detail: email, tile: 'initials' }] : [],
  );
  if (recipients.length > 0)
    return <EmailForm process={process} template={template} recipients={recipients} />;

  const addContactAction = {
    label: t('messages.email.addContact'),
    onPress: () => router.navigate(`/processes/${process.id}/edit`),
  };
  return (
    <EmptyStateScreen
      screenTitle={t('messages.email.title')}
      icon="mail-outline"
      title={t('messages.email.noRecipientsTitle')}
      body={t('messages.email.noRecipientsBody')}
      action={canRequest('set_contacts') ? addContactAction : undefined}
    />
  );
}

export function ContactEmailScreen({ processId }: { processId: string }): ReactElement {
  return (
    <RoleGate minimumRole="manager">
      <ProcessGate processId={processId}>{(loaded) => <ContactEmail {...loaded} />}</ProcessGate>
    </RoleGate>
  );
}
