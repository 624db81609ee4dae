import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ControlledTextField } from '@/components/ControlledTextField';
import { EditorScreen } from '@/components/EditorScreen';
import { getNextKeyProps } from '@/components/getNextKeyProps';
import { NAME_INPUT_PROPS, PHONE_INPUT_PROPS } from '@/components/inputProps';
import { SectionCard } from '@/components/SectionCard';
import { goBack } from '@/components/StackScreen';
import { profileFieldsSchema } from '@/domain/commands/sessionCommands';
import { optionalTextInput } from '@/domain/inputSchemas';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';

import { selectProfileFields, updateProfile } from './profile';

const profileFormSchema = z.object({ name: z.string(), phone: optionalTextInput }).pipe(profileFieldsSchema);

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { name, phone } = useAppSelector(selectProfileFields);
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(profileFormSchema, {
      error: ({ path }) => t(path?.[0] === 'phone' ? 'contacts.errors.phone' : 'common.required'),
    }),
    defaultValues: { name, phone: phone ?? '' },
  });
  const { isDirty, isSubmitSuccessful } = formState;
  const { allowLeaving } = useDiscardPrompt(isDirty);

  const submitForm = handleSubmit((fields) => {
    if (isDirty) dispatch(updateProfile(fields));
    allowLeaving();
    goBack();
  });

  return (
    <EditorScreen
      title={t('settings.profile.edit')}
      isSubmitDisabled={isSubmitSuccessful}
      onSubmit={submitForm}
    >
      <SectionCard isRaised>
        <ControlledTextField
          control={control}
          name="name"
          label={t('settings.profile.name')}
          hint={t('settings.profile.nameHint')}
          isRequired
          {...NAME_INPUT_PROPS}
          autoComplete="name"
          {...getNextKeyProps(setFocus, 'phone')}
        />
        <ControlledTextField
          control={control}
          name="phone"
          label={t('settings.profile.phone')}
          {...PHONE_INPUT_PROPS}
          autoComplete="tel"
          returnKeyType="done"
        />
      </SectionCard>
    </EditorScreen>
  );
}
