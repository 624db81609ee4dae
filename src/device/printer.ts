import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { addPageRule, PAGE_MARGINS, PAGE_SIZE, type Printer } from '@/services/printing';

export const printer: Printer = {
  async printToFile(html) {
    // iOS takes margins from the option, and Android from CSS. Without textZoom, Android applies the system's
    // font scale to the document.
    const platformOptions =
      Platform.OS === 'ios' ? { html, margins: PAGE_MARGINS } : { html: addPageRule(html), textZoom: 100 };
    return (await printToFileAsync({ ...PAGE_SIZE, ...platformOptions })).uri;
  },
};
