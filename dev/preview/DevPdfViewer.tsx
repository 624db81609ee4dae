import { printAsync } from 'expo-print';
import type { ReactElement } from 'react';
import { Image, ScrollView, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { PAGE_SIZE, type PdfViewerProps } from '@/services/printing';
import { createStylesHook } from '@/theme';

import { pageUrisByPdfUri } from './previewPrinter';

/** Stands in for react-native-pdf, which breaks a web bundle and is absent from Expo Go. */
export function DevPdfViewer({ uri }: PdfViewerProps): ReactElement {
  const styles = useStyles();
  const pageUris = pageUrisByPdfUri.get(uri);
  if (!pageUris) {
    return (
      <EmptyState
        icon="document-text-outline"
        title="The PDF is ready"
        body="A release build shows the pages here. In development, the system’s print preview shows them."
        // iOS rejects when the user closes the preview without printing.
        action={{ label: 'Show pages', onPress: () => printAsync({ uri }).catch(() => undefined) }}
      />
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.pages}>
      {pageUris.map((pageUri, pageIndex) => (
        <View key={pageUri} style={styles.page}>
          <Image aria-label={`PDF page ${pageIndex + 1}`} source={{ uri: pageUri }} style={styles.image} />
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ shadows, spacing }) => ({
  pages: { gap: spacing.md, padding: spacing.md },
  page: { boxShadow: shadows.card },
  image: { width: '100%', aspectRatio: PAGE_SIZE.width / PAGE_SIZE.height },
}));
