import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewerProps } from '@/services/printing';

export function NativePdfViewer({ uri, onError }: PdfViewerProps): ReactElement {
  return <Pdf source={{ uri }} onError={onError} style={styles.viewer} />;
}

const styles = StyleSheet.create({ viewer: { flex: 1, backgroundColor: 'transparent' } });
