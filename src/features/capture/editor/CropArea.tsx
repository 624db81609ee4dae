import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { fitSize, rotateSize, type Size } from '@/domain/capture/geometry';
import type { PhotoEdit } from '@/domain/capture/photoEdit';
import { SPACING } from '@/theme/spacing';

import { useLayoutSize } from '../useLayoutSize';
import { CropOverlay, HANDLE_SIZE, type CropOverlayProps } from './CropOverlay';

interface CropAreaProps extends Pick<CropOverlayProps, 'onCropChange'> {
  uri: string;
  edit: PhotoEdit;
}

/** The rotated photo, as large as the space allows, under the crop frame. */
export function CropArea({
  uri,
  edit: { rotationDegrees, crop },
  onCropChange,
}: CropAreaProps): ReactElement {
  const { t } = useTranslation();
  const [areaSize, onLayout] = useLayoutSize();
  const [imageSize, setImageSize] = useState<Size>();
  const bounds = {
    width: Math.max(areaSize.width - HANDLE_SIZE, HANDLE_SIZE),
    height: Math.max(areaSize.height - HANDLE_SIZE, HANDLE_SIZE),
  };
  const displaySize = fitSize(rotateSize(imageSize ?? bounds, rotationDegrees), bounds);
  const imageStyle = {
    ...rotateSize(displaySize, rotationDegrees),
    transform: [{ rotate: `${rotationDegrees}deg` }],
  };
  return (
    <View onLayout={onLayout} style={styles.area}>
      <Image
        source={{ uri }}
        accessibilityLabel={t('capture.viewer.title')}
        cachePolicy="none"
        contentFit="contain"
        allowDownscaling={false}
        onLoad={({ source }) => setImageSize(source)}
        style={[styles.image, imageStyle]}
      />
      {imageSize && <CropOverlay crop={crop} displaySize={displaySize} onCropChange={onCropChange} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin keeps the handles out of the screen edges, where a drag is Android's back gesture.
  area: {
    flex: 1,
    marginHorizontal: SPACING.lg,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  image: { position: 'absolute' },
});
