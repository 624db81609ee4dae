import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { useAppSelector } from '@/hooks/useStore';
import type { RootState } from '@/redux/rootReducer';
import { selectFailedCount, selectIsOffline, selectPendingCount } from '@/redux/selectors/syncStatus';
import { createStylesHook } from '@/theme';
import type { IconName } from '@/theme/appearances';
import { MAX_CHROME_FONT_SCALE } from '@/theme/textStyles';

const STATUS_ICONS = {
  failed: 'alert-circle',
  stopped: 'alert-circle',
  offlinePending: 'cloud-offline-outline',
  offline: 'cloud-offline-outline',
  syncing: 'sync-outline',
  pending: 'cloud-upload-outline',
  synced: 'cloud-done-outline',
} satisfies Record<string, IconName>;

function selectPillStatus(state: RootState): keyof typeof STATUS_ICONS {
  const { isSyncing, lastOutcome } = state.connection;
  const hasPendingOps = selectPendingCount(state) > 0;
  if (selectFailedCount(state) > 0) return 'failed';
  if (selectIsOffline(state)) return hasPendingOps ? 'offlinePending' : 'offline';
  if (lastOutcome !== null && lastOutcome !== 'completed') return 'stopped';
  if (hasPendingOps) return 'pending';
  return isSyncing || lastOutcome === null ? 'syncing' : 'synced';
}

/** Shows the sync status on every tab, and opens its details in Settings. */
export function SyncPill(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const status = useAppSelector(selectPillStatus);
  const count = useAppSelector(status === 'failed' ? selectFailedCount : selectPendingCount);
  const needsAttention = status === 'failed' || status === 'stopped';
  const color = needsAttention ? 'danger' : 'onHeader';
  const label = t(`sync.pill.${status}`, { count });
  return (
    <Touchable aria-label={label} onPress={() => router.navigate('/settings')} style={styles.target}>
      <Row style={[styles.pill, needsAttention && styles.attention]}>
        <Icon name={STATUS_ICONS[status]} size={16} color={color} />
        <AppText variant="caption" color={color} maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, radius, sizes, spacing }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.headerControl,
  },
  attention: { backgroundColor: colors.tint.danger },
}));
