import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { RoundIconButton } from '@/components/RoundIconButton';
import type { Attachment } from '@/domain/entities/attachment';
import { useAppSelector, useAppStore } from '@/hooks/useStore';
import { selectProcessAggregate } from '@/redux/selectors/processes';
import { selectCurrentUser } from '@/redux/selectors/session';
import { selectUploadState, type UploadState } from '@/redux/selectors/syncStatus';
import { retryOps } from '@/sync/queueThunks';
import type { Appearance } from '@/theme/appearances';
import { SPACING } from '@/theme/spacing';

export const UPLOAD_APPEARANCES: Record<UploadState, Appearance> = {
  pending: { icon: 'arrow-up', hue: 'warning' },
  uploaded: { icon: 'cloud-done', hue: 'success' },
  failed: { icon: 'refresh', hue: 'danger' },
};

interface UploadBadgeProps {
  attachment: Attachment;
  /** Names the file in the accessible name of the retry button. */
  name: string;
}

/** The upload state of the user's own file, at the top right of its parent. A failure makes it a retry button. */
export function UploadBadge({ attachment, name }: UploadBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  const store = useAppStore();
  const uploadState = useAppSelector((state) => selectUploadState(state, attachment));
  const isOwner = useAppSelector(selectCurrentUser).id === attachment.createdBy;

  function retryUpload(): void {
    // The ops of a process are pushed in order, so an earlier failed op would block this upload.
    store.dispatch(retryOps(selectProcessAggregate(store.getState(), attachment.processId).ops));
  }

  if (!isOwner) return null;
  if (uploadState === 'failed') {
    return (
      <View style={styles.retry}>
        <RoundIconButton
          {...UPLOAD_APPEARANCES.failed}
          variant="filled"
          label={t('capture.upload.retry', { name })}
          onPress={retryUpload}
        />
      </View>
    );
  }
  return (
    <View accessible role="img" aria-label={t(`capture.upload.${uploadState}`)} style={styles.badge}>
      <IconTile {...UPLOAD_APPEARANCES[uploadState]} size={26} isRound />
    </View>
  );
}

const styles = StyleSheet.create({
  retry: { position: 'absolute', top: 0, right: 0 },
  badge: { position: 'absolute', top: SPACING.xs, right: SPACING.xs, pointerEvents: 'none' },
});
