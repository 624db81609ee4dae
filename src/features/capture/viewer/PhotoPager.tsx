import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';

import { Column } from '@/components/Layout';
import { clamp, type Size } from '@/domain/capture/geometry';
import { useMediaUri } from '@/hooks/useMediaUri';
import type { MediaReference } from '@/redux/persistence/filePaths';

import { PhotoPlaceholder } from '../PhotoPlaceholder';
import { useLayoutSize } from '../useLayoutSize';
import { ZoomableImage } from './ZoomableImage';

export interface ViewerPhoto extends MediaReference {
  caption?: string | null;
}

interface PhotoPageProps {
  photo: ViewerPhoto;
  viewport: Size;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

function PhotoPage({ photo, ...zoomProps }: PhotoPageProps): ReactElement {
  const { t } = useTranslation();
  const file = useMediaUri(photo);
  if (file.status === 'ready') {
    return <ZoomableImage {...zoomProps} uri={file.uri} label={photo.caption ?? t('capture.viewer.title')} />;
  }
  return (
    <View style={zoomProps.viewport}>
      <PhotoPlaceholder status={file.status} />
    </View>
  );
}

interface PhotoPagerProps {
  listRef: Ref<FlatList<ViewerPhoto>>;
  photos: readonly ViewerPhoto[];
  index: number;
  onIndexChange: (index: number) => void;
}

export function PhotoPager({ listRef, photos, index, onIndexChange }: PhotoPagerProps): ReactElement {
  const [viewport, onLayout] = useLayoutSize();
  const [initialIndex] = useState(index);
  const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);
  if (zoomedIndex !== null && zoomedIndex !== index) setZoomedIndex(null);

  function updateIndex({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    onIndexChange(clamp(Math.round(nativeEvent.contentOffset.x / viewport.width), 0, photos.length - 1));
  }

  return (
    <Column isFlexible onLayout={onLayout}>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        scrollEnabled={zoomedIndex === null}
        showsHorizontalScrollIndicator={false}
        data={photos}
        keyExtractor={({ remoteKey }) => remoteKey}
        initialScrollIndex={initialIndex}
        // Each page holds a photo at full resolution.
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, pageIndex) => ({
          index: pageIndex,
          length: viewport.width,
          offset: pageIndex * viewport.width,
        })}
        onScroll={updateIndex}
        renderItem={({ item, index: pageIndex }) => (
          <PhotoPage
            photo={item}
            viewport={viewport}
            isZoomed={pageIndex === zoomedIndex}
            onZoomChange={(isZoomed) => setZoomedIndex(isZoomed ? pageIndex : null)}
          />
        )}
      />
    </Column>
  );
}
