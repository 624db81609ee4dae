import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { documentExchange } from './documentExchange';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test.each([
  ['pdf', 'application/pdf', 'com.adobe.pdf'],
  ['csv', 'text/csv', 'public.comma-separated-values-text'],
])('a %s file is shared with its type for Android and iOS', async (format, mimeType, UTI) => {
  await documentExchange.shareFile('file:///export', { format, title: 'Export' });

  expect(shareAsync).toHaveBeenLastCalledWith('file:///export', { mimeType, UTI, dialogTitle: 'Export' });
});

test('a picked document has its URI, name and size', async () => {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/1', name: 'units.csv', size: 12 }],
  });

  expect(await documentExchange.pickDocument()).toEqual({
    uri: 'file:///cache/1',
    fileName: 'units.csv',
    byteCount: 12,
  });
});

test('a cancelled picker returns null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentExchange.pickDocument()).toBeNull();
});
