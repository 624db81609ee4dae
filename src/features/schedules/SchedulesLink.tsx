import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';

export function SchedulesLink(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile icon="repeat" hue="navy" />}
      title={t('schedules.title')}
      subtitle={t('schedules.entryHint')}
      onPress={() => router.navigate('/schedules')}
    />
  );
}
