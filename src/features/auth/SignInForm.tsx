import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { z } from 'zod';

import { ControlledTextField } from '@/components/ControlledTextField';
import { getNextKeyProps } from '@/components/getNextKeyProps';
import { EMAIL_INPUT_PROPS } from '@/components/inputProps';
import { Column } from '@/components/Layout';
import { PillButton } from '@/components/PillButton';
import { RoundIconButton } from '@/components/RoundIconButton';
import { SPACING } from '@/theme/spacing';

import { createEmailSchema } from './createEmailSchema';
import { RequestFailure } from './RequestFailure';
import { useHasIdentityProvider } from './useHasIdentityProvider';
import { useSignIn } from './useSignIn';

export function SignInForm({ initialEmail }: { initialEmail: string }): ReactElement {
  const { t } = useTranslation();
  const hasIdentityProvider = useHasIdentityProvider();
  const { runningMethod, failure, signInWithPassword, signInWithProvider } = useSignIn();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const credentialsSchema = z.object({
    email: createEmailSchema(t('auth.invalidEmail')),
    password: z.string().min(1, t('auth.missingPassword')),
  });
  const { control, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: initialEmail, password: '' },
  });

  const submitCredentials = handleSubmit(({ email, password }) => {
    Keyboard.dismiss();
    return signInWithPassword(email, password);
  });

  return (
    <Column gap="md">
      <ControlledTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('auth.email')}
        autoComplete="username"
        {...getNextKeyProps(setFocus, 'password')}
      />
      <ControlledTextField
        control={control}
        name="password"
        label={t('auth.password')}
        secureTextEntry={!isPasswordVisible}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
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
      {failure?.method === 'password' && <RequestFailure error={failure.error} onRetry={submitCredentials} />}
      <PillButton
        isCompact
        variant="text"
        label={t('auth.forgotPassword')}
        onPress={() =>
          router.navigate({ pathname: '/forgot-password', params: { email: getValues('email') } })
        }
        style={styles.forgotPassword}
      />
      <PillButton
        label={t(runningMethod === 'password' ? 'auth.signingIn' : 'auth.signIn')}
        isDisabled={runningMethod === 'single_sign_on'}
        onPress={submitCredentials}
      />
      {failure?.method === 'single_sign_on' && (
        <RequestFailure error={failure.error} onRetry={signInWithProvider} />
      )}
      {hasIdentityProvider && (
        <PillButton
          variant="outlined"
          icon="business-outline"
          label={t('auth.singleSignOn')}
          isDisabled={runningMethod === 'password'}
          onPress={signInWithProvider}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Aligns the label with the inputs, and lets its touch target take the place of the gaps.
  forgotPassword: { alignSelf: 'flex-end', margin: -SPACING.md },
});
