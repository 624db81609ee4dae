import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import type { DocumentExchange } from '@/services/documents';

const SHARE_FORMATS = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

export const documentExchange: DocumentExchange = {
  async pickDocument() {
    // No type filter: providers report CSV files under many MIME types.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    return asset ? { uri: asset.uri, fileName: asset.name, byteCount: asset.size ?? 0 } : null;
  },
  shareFile: (uri, { format, title }) => shareAsync(uri, { ...SHARE_FORMATS[format], dialogTitle: title }),
};
