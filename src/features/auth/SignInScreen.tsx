import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AppText } from '@/components/AppText';
import { ControlledTextField } from '@/components/ControlledTextField';
import { FieldError } from '@/components/FieldFrame';
import { PillButton } from '@/components/PillButton';
import { RoundIconButton } from '@/components/RoundIconButton';
import { ScrollBody } from '@/components/ScrollBody';
import { useSession } from '@/hooks/useSession';
import { SignInError } from '@/services/authenticator';
import { useServices } from '@/services/ServicesContext';
import { getErrorCode } from '@/sync/syncContext';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { authenticator } = useServices();
  const { completeSignIn } = useSession();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const credentialsSchema = z.object({
    email: z
      .string()
      .trim()
      .pipe(z.email(t('auth.invalidEmail'))),
    password: z.string().min(1, t('auth.missingPassword')),
  });
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });

  const submitCredentials = handleSubmit(async ({ email, password }) => {
    setErrorMessage(undefined);
    try {
      await authenticator.signInWithPassword(email, password);
      await completeSignIn();
    } catch (error) {
      setErrorMessage(
        error instanceof SignInError
          ? t(`auth.errors.${error.code}`)
          : t(`sync.errors.${getErrorCode(error)}`),
      );
    }
  });

  return (
    <ScrollBody>
      <AppText role="heading" variant="screenTitle">
        {t('auth.greeting')}
      </AppText>
      <AppText color="secondaryText">{t('auth.tagline')}</AppText>
      <ControlledTextField
        control={control}
        name="email"
        label={t('auth.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <ControlledTextField
        control={control}
        name="password"
        label={t('auth.password')}
        secureTextEntry={!isPasswordVisible}
        autoComplete="current-password"
        autoCapitalize="none"
        returnKeyType="go"
        onSubmitEditing={() => void submitCredentials()}
        accessory={
          <RoundIconButton
            variant="plain"
            hue="neutral"
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={t(isPasswordVisible ? 'auth.hidePassword' : 'auth.showPassword')}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      <FieldError message={errorMessage} />
      <PillButton label={t('auth.signIn')} onPress={submitCredentials} />
    </ScrollBody>
  );
}
