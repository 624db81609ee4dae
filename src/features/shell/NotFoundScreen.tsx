import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyStateScreen } from '@/components/EmptyStateScreen';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsSignedIn } from '@/redux/selectors/session';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const action = useAppSelector(selectIsSignedIn)
    ? { label: t('common.notFound.action'), onPress: () => router.replace('/') }
    : { label: t('auth.signIn'), onPress: () => router.replace('/sign-in') };
  return (
    <EmptyStateScreen
      screenTitle="Keyround"
      icon="compass-outline"
      title={t('common.notFound.title')}
      body={t('common.notFound.body')}
      action={action}
    />
  );
}
