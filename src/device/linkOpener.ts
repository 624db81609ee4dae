import { createURL, openSettings, openURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { LinkOpener } from '@/services/system';

export const linkOpener: LinkOpener = {
  // canOpenURL would need each scheme declared in the native manifests; openURL rejects without a handler.
  openUrl: (url) => openURL(url).catch(() => false),
  openSettings: () => openSettings(),
  createAppUrl: (path) => createURL(path),
  async openAuthSession(url, redirectUrl) {
    const result = await openAuthSessionAsync(url, redirectUrl);
    return result.type === 'success' ? result.url : null;
  },
};
