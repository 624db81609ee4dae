import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';

import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Layout';
import { RoundIconButton } from '@/components/RoundIconButton';
import { ModalPortal } from '@/components/ModalPortal';
import { useOverlay } from '@/hooks/useOverlay';
import { SPACING } from '@/theme/spacing';
import { TEXT_STYLES } from '@/theme/textStyles';

import { DarkScreen } from './DarkScreen';
import { PhotoPager, type ViewerPhoto } from './viewer/PhotoPager';

interface PhotoViewerProps<Photo extends ViewerPhoto> {
  photos: readonly Photo[];
  initialIndex?: number;
  title?: string;
  onClose: () => void;
  /** Details and actions below the current photo. Rendered in a portal: contexts of the screen are not available. */
  renderFooter?: (photo: Photo) => ReactNode;
}

function ViewerContent<Photo extends ViewerPhoto>({
  photos,
  initialIndex = 0,
  title,
  onClose,
  renderFooter,
}: PhotoViewerProps<Photo>): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<ViewerPhoto>>(null);
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const photoCount = photos.length;
  // `photos` can shrink while the viewer is open.
  const index = Math.min(selectedIndex, photoCount - 1);
  const photo = photos[index];

  function showPhoto(newIndex: number): void {
    setSelectedIndex(newIndex);
    listRef.current?.scrollToIndex({ index: newIndex, animated: false });
  }

  const pagingButtons = (
    <Row gap="xs">
      <RoundIconButton
        icon="chevron-back"
        hue="neutral"
        label={t('capture.viewer.previous')}
        isDisabled={index === 0}
        onPress={() => showPhoto(index - 1)}
      />
      <RoundIconButton
        icon="chevron-forward"
        hue="neutral"
        label={t('capture.viewer.next')}
        isDisabled={index === photoCount - 1}
        onPress={() => showPhoto(index + 1)}
      />
    </Row>
  );
  return (
    <DarkScreen
      title={title ?? t('capture.viewer.title')}
      subtitle={photoCount > 1 ? t('capture.viewer.position', { number: index + 1, photoCount }) : undefined}
      headerAction={photoCount > 1 && pagingButtons}
      onClose={onClose}
    >
      <PhotoPager listRef={listRef} photos={photos} index={index} onIndexChange={setSelectedIndex} />
      {photo && (
        <Column gap="md" style={styles.footer}>
          <ScrollView style={styles.caption}>
            <AppText variant="input">{photo.caption}</AppText>
          </ScrollView>
          {renderFooter?.(photo)}
        </Column>
      )}
    </DarkScreen>
  );
}

/** Covers the screen while it is mounted. Swipe to page; pinch or double-tap to zoom. */
export function PhotoViewer<Photo extends ViewerPhoto>(viewerProps: PhotoViewerProps<Photo>): ReactElement {
  const { onClose } = viewerProps;
  useOverlay(onClose);
  return (
    <ModalPortal>
      <View role="dialog" aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        <ViewerContent {...viewerProps} />
      </View>
    </ModalPortal>
  );
}

const styles = StyleSheet.create({
  footer: { padding: SPACING.lg },
  // The minimum keeps the photo in position when paging between photos with and without a caption.
  caption: {
    flexGrow: 0,
    minHeight: TEXT_STYLES.input.lineHeight,
    maxHeight: 6 * TEXT_STYLES.input.lineHeight,
  },
});
