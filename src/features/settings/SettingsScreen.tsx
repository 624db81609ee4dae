import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { DetailLine } from '@/components/DetailLine';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionCard } from '@/components/SectionCard';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useAppSelector } from '@/hooks/useStore';
import { selectHasRole, selectOrganization } from '@/redux/selectors/session';
import { useServices } from '@/services/ServicesContext';

import { TabScreen } from '../shell/TabScreen';
import { AdministrationCard } from './AdministrationCard';
import { PreferencesCard } from './PreferencesCard';
import { ProfileCard } from './ProfileCard';
import { SignOutButton } from './SignOutButton';
import { SyncCard } from './SyncCard';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const refreshProps = usePullToRefresh();
  const organization = useAppSelector(selectOrganization);
  const isAdmin = useAppSelector((state) => selectHasRole(state, 'admin'));
  return (
    <TabScreen title={t('common.tabs.settings')}>
      <ScrollBody refreshControl={<RefreshControl {...refreshProps} />}>
        <ProfileCard />
        <SyncCard />
        {isAdmin && <AdministrationCard />}
        <PreferencesCard />
        <SectionCard icon="information-circle-outline" title={t('settings.about.title')}>
          <DetailLine label={t('settings.about.organization')} value={organization.name} />
          <DetailLine label={t('settings.about.version')} value={appVersion} />
        </SectionCard>
        <SignOutButton />
      </ScrollBody>
    </TabScreen>
  );
}
