import type { ReactElement } from 'react';
import { Text } from 'react-native';

import type { PdfViewerProps } from '@/services/printing';

export function DevPdfViewer({ uri }: PdfViewerProps): ReactElement {
  return <Text>{uri}</Text>;
}
