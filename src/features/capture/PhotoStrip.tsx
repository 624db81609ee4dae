import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { useServices } from '@/services/ServicesContext';
import { SPACING } from '@/theme/spacing';

import { AddTile } from './AddTile';
import { FormPhotoViewer } from './FormPhotoViewer';
import { MediaThumbnail } from './MediaThumbnail';
import type { PhotoTarget } from './photoThunks';
import { UploadBadge } from './UploadBadge';
import { useCameraPermission } from './useCameraPermission';
import { useFieldPhotos } from './useFieldPhotos';

export interface PhotoStripProps extends PhotoTarget {
  /** Names the field in accessible names. */
  label: string;
  isReadOnly: boolean;
}

function PermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { links } = useServices();
  const permission = useCameraPermission({ shouldPrompt: false });
  if (permission !== 'denied') return null;
  return (
    <Notice
      icon="camera-outline"
      hue="warning"
      title={t('capture.permission.title')}
      actions={[{ label: t('common.openSettings'), onPress: links.openSettings }]}
    />
  );
}

/** The photos of a field, checklist item or defect row, three to a row, and the tile that adds more. */
export function PhotoStrip({ processId, fieldKey, label, isReadOnly }: PhotoStripProps): ReactElement {
  const { t } = useTranslation();
  const photos = useFieldPhotos({ processId, fieldKey });
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const hasPhotos = photos.length > 0;

  function openCamera(): void {
    Keyboard.dismiss();
    router.navigate({ pathname: '/processes/[processId]/camera', params: { processId, fieldKey } });
  }

  if (isReadOnly && !hasPhotos)
    return (
      <AppText variant="input" color="secondaryText">
        {t('capture.photos.none')}
      </AppText>
    );
  return (
    <Column gap="sm">
      <View style={styles.grid}>
        {photos.map((photo, photoIndex) => {
          const name = t('capture.photos.name', { number: photoIndex + 1, label });
          return (
            <Column key={photo.id} gap="xs" style={styles.cell}>
              <View>
                <MediaThumbnail
                  media={photo}
                  label={name}
                  onPress={() => setViewerIndex(photoIndex)}
                  style={styles.square}
                />
                <UploadBadge attachment={photo} name={name} />
              </View>
              {photo.caption ? (
                <AppText variant="caption" color="secondaryText" numberOfLines={2}>
                  {photo.caption}
                </AppText>
              ) : null}
            </Column>
          );
        })}
        {!isReadOnly && (
          <View style={[styles.cell, !hasPhotos && styles.onlyCell]}>
            <AddTile
              icon="camera-outline"
              label={t('capture.photos.add')}
              accessibilityLabel={t('capture.photos.addTo', { label })}
              onPress={openCamera}
              style={hasPhotos && styles.square}
            />
          </View>
        )}
      </View>
      {!isReadOnly && <PermissionNotice />}
      {viewerIndex !== null && (
        <FormPhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          title={label}
          isReadOnly={isReadOnly}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.3%', padding: SPACING.xs },
  onlyCell: { width: '100%' },
  square: { width: '100%', aspectRatio: 1 },
});
