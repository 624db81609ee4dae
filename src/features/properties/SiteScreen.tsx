import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { PillButton, type ButtonAction } from '@/components/PillButton';
import { RoundIconButton } from '@/components/RoundIconButton';
import { ScrollBody } from '@/components/ScrollBody';
import { StackScreen } from '@/components/StackScreen';
import type { Site } from '@/domain/entities/property';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useAppSelector } from '@/hooks/useStore';
import { selectHasRole } from '@/redux/selectors/session';

interface SiteScreenProps {
  site: Site;
  title: string;
  subtitle?: string;
  editAction: ButtonAction;
  /** The cards, starting with the raised summary. */
  children: ReactNode;
}

/** The frame of Property detail and Unit detail, with Edit for admins and New process for managers. */
export function SiteScreen({ site, title, subtitle, editAction, children }: SiteScreenProps): ReactElement {
  const { t } = useTranslation();
  const isManager = useAppSelector((state) => selectHasRole(state, 'manager'));
  const isAdmin = useAppSelector((state) => selectHasRole(state, 'admin'));
  const refreshProps = usePullToRefresh();
  return (
    <StackScreen
      title={title}
      subtitle={subtitle}
      hasOverlap
      headerActions={isAdmin && <RoundIconButton icon="pencil" variant="header" {...editAction} />}
      footer={
        isManager && (
          <PillButton
            isFlexible
            icon="add"
            label={t('processes.newProcess')}
            onPress={() => router.navigate({ pathname: '/processes/new', params: { ...site } })}
          />
        )
      }
    >
      <ScrollBody refreshControl={<RefreshControl {...refreshProps} />}>{children}</ScrollBody>
    </StackScreen>
  );
}
