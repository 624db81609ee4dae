import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AppText } from '@/components/AppText';
import { ControlledTextField } from '@/components/ControlledTextField';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { EMAIL_INPUT_PROPS } from '@/components/inputProps';
import { Column, Row } from '@/components/Layout';
import { PillButton } from '@/components/PillButton';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionCard } from '@/components/SectionCard';
import { goBack, StackScreen } from '@/components/StackScreen';
import { useServices } from '@/services/ServicesContext';

import { createEmailSchema } from './createEmailSchema';
import { RequestFailure } from './RequestFailure';

interface ResetRequestFormProps {
  initialEmail: string;
  onRequested: (email: string) => void;
}

function ResetRequestForm({ initialEmail, onRequested }: ResetRequestFormProps): ReactElement {
  const { t } = useTranslation();
  const { authenticator } = useServices();
  const [requestError, setRequestError] = useState<unknown>(null);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ email: createEmailSchema(t('auth.invalidEmail')) })),
    defaultValues: { email: initialEmail },
  });
  const { isSubmitting } = formState;

  const submitForm = handleSubmit(({ email }) => {
    setRequestError(null);
    return authenticator.requestPasswordReset(email).then(() => onRequested(email), setRequestError);
  });

  /** The return key and the button share one request. */
  async function requestLink(): Promise<void> {
    if (!isSubmitting) await submitForm();
  }

  return (
    <Column gap="lg">
      <Row gap="md">
        <IconTile icon="key-outline" hue="primary" />
        <Column isFlexible>
          <AppText color="secondaryText">{t('auth.reset.instructions')}</AppText>
        </Column>
      </Row>
      <ControlledTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('auth.email')}
        autoComplete="email"
        returnKeyType="send"
        onSubmitEditing={() => void requestLink()}
      />
      {requestError !== null && <RequestFailure error={requestError} onRetry={requestLink} />}
      <PillButton label={t(isSubmitting ? 'auth.reset.sending' : 'auth.reset.send')} onPress={requestLink} />
    </Column>
  );
}

export function ForgotPasswordScreen({ initialEmail }: { initialEmail: string }): ReactElement {
  const { t } = useTranslation();
  const [requestedEmail, setRequestedEmail] = useState<string>();
  return (
    <StackScreen title={t('auth.reset.title')} hasOverlap>
      <ScrollBody>
        <SectionCard isRaised>
          {requestedEmail ? (
            <EmptyState
              icon="mail-unread-outline"
              hue="success"
              title={t('auth.reset.sentTitle')}
              body={t('auth.reset.sentBody', { email: requestedEmail })}
              action={{ label: t('auth.reset.backToSignIn'), onPress: goBack }}
            />
          ) : (
            <ResetRequestForm initialEmail={initialEmail} onRequested={setRequestedEmail} />
          )}
        </SectionCard>
      </ScrollBody>
    </StackScreen>
  );
}
