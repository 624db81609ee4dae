import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/Tag';
import type { RowSyncState } from '@/redux/selectors/syncStatus';
import type { Appearance } from '@/theme/appearances';

const APPEARANCES: Record<Exclude<RowSyncState, 'synced'>, Appearance> = {
  pending: { icon: 'cloud-upload-outline', hue: 'warning' },
  failed: { icon: 'alert-circle-outline', hue: 'danger' },
  rejected: { icon: 'lock-closed-outline', hue: 'warning' },
};

/** Marks a record that has unsynced changes. */
export function SyncTag({ syncState }: { syncState: RowSyncState }): ReactElement | null {
  const { t } = useTranslation();
  return syncState === 'synced' ? null : (
    <Tag {...APPEARANCES[syncState]} label={t(`sync.rowState.${syncState}`)} />
  );
}
