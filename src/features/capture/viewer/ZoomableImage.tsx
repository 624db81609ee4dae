import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { fitSize, type Size } from '@/domain/capture/geometry';

import { NO_ZOOM, panZoom, scaleZoom } from './zoomTransform';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;

interface ZoomableImageProps {
  uri: string;
  label: string;
  viewport: Size;
  /** While it is false, a drag is left to the list around the image. Setting it to false resets the zoom. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

export function ZoomableImage({
  uri,
  label,
  viewport,
  isZoomed,
  onZoomChange,
}: ZoomableImageProps): ReactElement {
  const [imageSize, setImageSize] = useState(viewport);
  const zoom = useSharedValue(NO_ZOOM);
  const bounds = { viewport, content: fitSize(imageSize, viewport) };

  useEffect(() => {
    if (!isZoomed) zoom.set(withTiming(NO_ZOOM));
  }, [isZoomed, zoom]);

  const pinch = Gesture.Pinch()
    .withTestId('zoom-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, bounds));
    })
    .onEnd(() => {
      scheduleOnRN(onZoomChange, zoom.get().scale > 1);
    });
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, bounds));
    });
  const doubleTap = Gesture.Tap()
    .withTestId('zoom-double-tap')
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      if (!isZoomed) zoom.set(withTiming(scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, { x, y }, bounds)));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View accessible role="img" aria-label={label} style={[styles.viewport, viewport]}>
        <Animated.View style={[styles.content, zoomStyle]}>
          <Image
            source={{ uri }}
            cachePolicy="none"
            contentFit="contain"
            allowDownscaling={false}
            onLoad={({ source }) => setImageSize(source)}
            style={styles.content}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
});
