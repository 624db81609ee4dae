import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/Layout';
import { createMediaKey } from '@/domain/entities/attachment';
import type { Message } from '@/domain/entities/message';
import { SPACING } from '@/theme/spacing';

import { MediaThumbnail } from '../../capture/MediaThumbnail';
import { PhotoViewer } from '../../capture/PhotoViewer';

export function MessagePhotos({ message: { processId, attachmentIds } }: { message: Message }): ReactElement {
  const { t } = useTranslation();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const photos = attachmentIds.map((id) => ({
    processId,
    remoteKey: createMediaKey(processId, id, 'photo'),
  }));
  return (
    <Row isWrapping gap="xs" style={styles.grid}>
      {photos.map((photo, index) => (
        <MediaThumbnail
          key={photo.remoteKey}
          media={photo}
          label={t('messages.photoNumber', { number: index + 1 })}
          onPress={() => setViewedIndex(index)}
          style={[styles.photo, photos.length === 1 && styles.singlePhoto]}
        />
      ))}
      {viewedIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={viewedIndex} onClose={() => setViewedIndex(null)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { padding: SPACING.xs, paddingBottom: 0 },
  photo: { flexGrow: 1, flexBasis: '40%', height: 116 },
  singlePhoto: { height: 184 },
});
