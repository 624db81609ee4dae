import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/FieldFrame';
import { Notice } from '@/components/Notice';
import type { PressAction } from '@/hooks/usePressAction';
import { SignInError } from '@/services/authenticator';
import { UnreachableError } from '@/services/errors';
import { getErrorCode } from '@/sync/syncErrors';

/** Explains inline why a request failed, and offers a retry if the server did not answer. */
export function RequestFailure({ error, onRetry }: { error: unknown; onRetry: PressAction }): ReactElement {
  const { t } = useTranslation();
  if (error instanceof SignInError) return <FieldError message={t(`auth.errors.${error.code}`)} />;
  if (!(error instanceof UnreachableError))
    return <FieldError message={t(`sync.errors.${getErrorCode(error)}`)} />;
  return (
    <Notice
      icon="cloud-offline-outline"
      hue="warning"
      title={t('auth.unreachable.title')}
      body={t('auth.unreachable.body')}
      actions={[{ label: t('common.retry'), onPress: onRetry }]}
    />
  );
}
