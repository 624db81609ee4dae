import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { SectionCard } from '@/components/SectionCard';

const DESTINATIONS = [
  { name: 'templates', icon: 'documents-outline', hue: 'indigo' },
  { name: 'users', icon: 'people-outline', hue: 'purple' },
  { name: 'import', icon: 'download-outline', hue: 'success' },
] as const;

export function AdministrationCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <SectionCard icon="briefcase-outline" title={t('settings.administration.title')}>
      {DESTINATIONS.map(({ name, icon, hue }) => (
        <ListRow
          key={name}
          variant="plain"
          leading={<IconTile icon={icon} hue={hue} />}
          title={t(`settings.administration.${name}.title`)}
          subtitle={t(`settings.administration.${name}.body`)}
          onPress={() => router.navigate(`/${name}`)}
        />
      ))}
    </SectionCard>
  );
}
