import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Column } from '@/components/Layout';
import { SPACING } from '@/theme/spacing';
import { MAX_CHROME_FONT_SCALE } from '@/theme/textStyles';

import { FormPhotoViewer } from '../FormPhotoViewer';
import { MediaThumbnail } from '../MediaThumbnail';
import type { PhotoTarget } from '../photoThunks';
import { useFieldPhotos } from '../useFieldPhotos';

interface CapturedPhotosProps {
  target: PhotoTarget;
  label: string;
  isCameraReady: boolean;
}

/** The field's photos below the live image, scrolled to the newest. */
export function CapturedPhotos({ target, label, isCameraReady }: CapturedPhotosProps): ReactElement | null {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const photos = useFieldPhotos(target);
  const scrollRef = useRef<ScrollView>(null);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const hasPhotos = photos.length > 0;
  if (!hasPhotos && !isCameraReady) return null;
  return (
    <Column gap="sm" style={styles.container}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: !isMotionReduced })}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      >
        {photos.map((photo, photoIndex) => (
          <MediaThumbnail
            key={photo.id}
            media={photo}
            isCompact
            label={t('capture.photos.name', { number: photoIndex + 1, label })}
            onPress={() => setViewerIndex(photoIndex)}
            style={styles.thumbnail}
          />
        ))}
      </ScrollView>
      <AppText
        variant="caption"
        color="secondaryText"
        isCentered
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.hint}
      >
        {t(hasPhotos ? 'capture.camera.editHint' : 'capture.camera.emptyHint')}
      </AppText>
      {viewerIndex !== null && (
        <FormPhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          title={label}
          isReadOnly={false}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The minimum is the height with thumbnails, so that the first shot does not move the live image.
  container: { minHeight: 104, justifyContent: 'center', paddingVertical: SPACING.md },
  list: { flexGrow: 0 },
  listContent: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  thumbnail: { width: 56, height: 56 },
  hint: { paddingHorizontal: SPACING.lg },
});
