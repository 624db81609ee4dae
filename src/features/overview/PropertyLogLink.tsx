import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useAppSelector } from '@/hooks/useStore';
import { selectHasRole } from '@/redux/selectors/session';

/** Renders nothing for a worker. Without `propertyId`, the manager chooses the property next. */
export function PropertyLogLink({ propertyId }: { propertyId?: string }): ReactElement | null {
  const { t } = useTranslation();
  const isManager = useAppSelector((state) => selectHasRole(state, 'manager'));
  if (!isManager) return null;
  return (
    <ListRow
      leading={<IconTile icon="reader-outline" hue="indigo" />}
      title={t('overview.log.title')}
      subtitle={t('overview.log.hint')}
      onPress={() => router.navigate(propertyId ? `/properties/${propertyId}/log` : '/overview/log')}
    />
  );
}
