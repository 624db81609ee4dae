import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/Layout';

import { MediaThumbnail } from '../capture/MediaThumbnail';
import { PhotoViewer } from '../capture/PhotoViewer';

interface DefectPhotosProps {
  /** The process that holds the files on the device. */
  processId: string;
  mediaKeys: readonly string[];
  label: string;
  isCompact?: boolean;
}

/** Read-only photos of an approved process. */
export function DefectPhotos({
  processId,
  mediaKeys,
  label,
  isCompact = false,
}: DefectPhotosProps): ReactElement | null {
  const { t } = useTranslation();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const photos = mediaKeys.map((remoteKey) => ({ processId, remoteKey, caption: null }));
  if (photos.length === 0) return null;
  return (
    <Row isWrapping>
      {photos.map((photo, photoIndex) => (
        <MediaThumbnail
          key={photo.remoteKey}
          media={photo}
          label={t('capture.photos.name', { number: photoIndex + 1, label })}
          isCompact={isCompact}
          style={isCompact ? styles.compact : undefined}
          onPress={() => setViewerIndex(photoIndex)}
        />
      ))}
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          title={label}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ compact: { width: 56, height: 56 } });
