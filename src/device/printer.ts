import { printToFileAsync } from 'expo-print';

import type { Printer } from '@/services/printing';

/** A4 in points. expo-print defaults to US Letter. */
const PAGE_SIZE = { width: 595, height: 842 };

export const printer: Printer = {
  printToFile: async (html) => (await printToFileAsync({ html, ...PAGE_SIZE })).uri,
};
