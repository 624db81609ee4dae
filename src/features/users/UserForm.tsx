import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ControlledTextField } from '@/components/ControlledTextField';
import { EditorScreen } from '@/components/EditorScreen';
import { getNextKeyProps } from '@/components/getNextKeyProps';
import { EMAIL_INPUT_PROPS, NAME_INPUT_PROPS, PHONE_INPUT_PROPS } from '@/components/inputProps';
import { Notice } from '@/components/Notice';
import { SectionCard } from '@/components/SectionCard';
import { goBack } from '@/components/StackScreen';
import { invitationSchema, type Invitation } from '@/domain/commands/userCommands';
import { roleSchema, type User } from '@/domain/entities/user';
import { optionalTextInput } from '@/domain/inputSchemas';
import { isRefusal } from '@/domain/refusal';
import { isLastActiveAdmin } from '@/domain/userStatus';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useAppSelector } from '@/hooks/useStore';
import { selectUsers } from '@/redux/selectors/rows';
import { selectIsOffline } from '@/redux/selectors/syncStatus';

import { createEmailSchema } from '../auth/createEmailSchema';
import { RolePicker } from './RolePicker';
import { UsersOfflineNotice } from './UsersOfflineNotice';

interface UserFormProps {
  title: string;
  submitLabel: string;
  /** The user to edit, whose address is fixed. Absent for an invitation. */
  user?: User;
  /** Resolves to whether the values were saved. */
  onSubmit: (values: Invitation) => Promise<boolean>;
  /** Closes the form after it was saved. */
  onSaved?: (values: Invitation) => void;
}

export function UserForm({
  title,
  submitLabel,
  user,
  onSubmit,
  onSaved = goBack,
}: UserFormProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const isRoleLocked = useAppSelector(
    (state) => user !== undefined && isLastActiveAdmin(selectUsers(state), user.id),
  );
  const { name: nameSchema, phone: phoneSchema } = invitationSchema.shape;
  const formSchema = z.object({
    name: z
      .string()
      .trim()
      .refine((name) => nameSchema.safeParse(name).success, t('common.required')),
    email: createEmailSchema(t('contacts.errors.email')),
    phone: optionalTextInput.refine(
      (phone) => phoneSchema.safeParse(phone).success,
      t('contacts.errors.phone'),
    ),
    role: roleSchema,
  });
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: user?.name ?? '',
      email: user?.email ?? '',
      phone: user?.phone ?? '',
      role: user?.role ?? 'worker',
    },
  });
  const { allowLeaving } = useDiscardPrompt(formState.isDirty);

  /** Shows a refusal of the address beside its input, and rethrows any other error. */
  function showEmailRefusal(error: unknown): false {
    if (!isRefusal(error, 'already_exists', 'other_organization')) throw error;
    const message = t(
      isRefusal(error, 'already_exists') ? 'users.form.duplicateEmail' : 'sync.errors.other_organization',
    );
    setError('email', { message }, { shouldFocus: true });
    return false;
  }

  const submitForm = handleSubmit(async (values) => {
    const isSaved = await onSubmit(values).catch(showEmailRefusal);
    if (!isSaved) return;
    allowLeaving();
    onSaved(values);
  });

  return (
    <EditorScreen
      title={title}
      subtitle={user?.email}
      submitLabel={submitLabel}
      isSubmitDisabled={isOffline}
      onSubmit={submitForm}
    >
      <UsersOfflineNotice />
      <SectionCard isRaised>
        <ControlledTextField
          control={control}
          name="name"
          label={t('users.form.name')}
          isRequired
          {...NAME_INPUT_PROPS}
          {...getNextKeyProps(setFocus, user ? 'phone' : 'email')}
        />
        {!user && (
          <ControlledTextField
            {...EMAIL_INPUT_PROPS}
            control={control}
            name="email"
            label={t('auth.email')}
            hint={t('users.form.emailHint')}
            isRequired
            {...getNextKeyProps(setFocus, 'phone')}
          />
        )}
        <ControlledTextField
          control={control}
          name="phone"
          label={t('users.form.phone')}
          {...PHONE_INPUT_PROPS}
          returnKeyType="done"
        />
      </SectionCard>
      <SectionCard icon="key-outline" title={t('users.role')}>
        {isRoleLocked && <Notice icon="lock-closed-outline" hue="navy" body={t('users.form.lastAdmin')} />}
        <Controller
          control={control}
          name="role"
          render={({ field }) => (
            <RolePicker selectedRole={field.value} onChange={field.onChange} isLocked={isRoleLocked} />
          )}
        />
      </SectionCard>
    </EditorScreen>
  );
}
