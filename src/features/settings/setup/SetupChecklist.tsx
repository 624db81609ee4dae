import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { PillButton } from '@/components/PillButton';
import { SectionCard } from '@/components/SectionCard';
import { Tag } from '@/components/Tag';
import { useAppSelector } from '@/hooks/useStore';
import type { Appearance } from '@/theme/appearances';

import { selectSetupCounts, type SetupStep } from './setupSelectors';

const STEPS: readonly { name: SetupStep; appearance: Appearance; route: Href }[] = [
  { name: 'properties', appearance: { icon: 'business-outline', hue: 'primary' }, route: '/properties' },
  { name: 'templates', appearance: { icon: 'documents-outline', hue: 'indigo' }, route: '/templates/new' },
  { name: 'users', appearance: { icon: 'people-outline', hue: 'purple' }, route: '/users/invite' },
];
const COMPLETE_APPEARANCE: Appearance = { icon: 'checkmark', hue: 'success' };

/** Leads the admin of a new organization to its first process. */
export function SetupChecklist(): ReactElement {
  const { t } = useTranslation();
  const counts = useAppSelector(selectSetupCounts);
  const completeCount = STEPS.filter(({ name }) => counts[name] > 0).length;
  // An admin who works alone is the assignee, so a process needs no colleague.
  const canCreateProcess = counts.properties > 0 && counts.templates > 0;
  return (
    <SectionCard
      title={t('settings.setup.title')}
      accessory={
        <Tag hue="primary" label={t('settings.setup.progress', { completeCount, stepCount: STEPS.length })} />
      }
    >
      <AppText color="secondaryText">
        {t(canCreateProcess ? 'settings.setup.readyBody' : 'settings.setup.body')}
      </AppText>
      {STEPS.map(({ name, appearance, route }) => {
        const count = counts[name];
        return (
          <ListRow
            key={name}
            variant="plain"
            leading={<IconTile {...(count > 0 ? COMPLETE_APPEARANCE : appearance)} />}
            title={t(`settings.setup.${name}.title`)}
            subtitle={
              count > 0 ? t(`settings.setup.${name}.done`, { count }) : t(`settings.setup.${name}.body`)
            }
            onPress={() => router.navigate(route)}
          />
        );
      })}
      {canCreateProcess && (
        <PillButton
          icon="add"
          label={t('processes.newProcess')}
          onPress={() => router.navigate('/processes/new')}
        />
      )}
    </SectionCard>
  );
}
