import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewerProps } from '@/services/printing';

const FIT_WIDTH = 0;
/** Enough for one photo to fill the screen's width. */
const MAX_SCALE = 4;

export function NativePdfViewer({ uri, onError }: PdfViewerProps): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      fitPolicy={FIT_WIDTH}
      maxScale={MAX_SCALE}
      onError={onError}
      style={styles.viewer}
    />
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1, backgroundColor: 'transparent' } });
