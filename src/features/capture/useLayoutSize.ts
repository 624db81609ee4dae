import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import type { Size } from '@/domain/capture/geometry';

/** Returns the size of a view and its `onLayout` handler. Until the first layout, the size is the window's. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const windowSize = useWindowDimensions();
  const [layoutSize, setLayoutSize] = useState<Size>();
  const { width, height } = layoutSize ?? windowSize;
  return [{ width, height }, ({ nativeEvent }) => setLayoutSize(nativeEvent.layout)];
}
