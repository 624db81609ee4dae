import type { LinkOpener } from '@/services/system';

import { addTestIdentity, type TestIdentity } from '../../../dev/testLogins';

export class FakeLinkOpener implements LinkOpener {
  readonly openedUrls: string[] = [];
  settingsOpenCount = 0;
  hasUrlHandler = true;
  /** Who signs in at the dev identity provider. With null, the user closes the browser. */
  identity: TestIdentity | null = null;

  openUrl = (url: string): Promise<boolean> => {
    if (this.hasUrlHandler) this.openedUrls.push(url);
    return Promise.resolve(this.hasUrlHandler);
  };

  openSettings = (): Promise<void> => {
    this.settingsOpenCount += 1;
    return Promise.resolve();
  };

  createAppUrl = (path: string): string => `keyround://${path}`;

  openAuthSession: LinkOpener['openAuthSession'] = async (url, redirectUrl) => {
    if (!this.identity) return null;
    let currentUrl = addTestIdentity(url, this.identity).href;
    while (!currentUrl.startsWith(redirectUrl)) {
      const response = await fetch(currentUrl, { redirect: 'manual' });
      const location = response.headers.get('Location');
      if (!location) throw new Error(`currentUrl (${currentUrl}) answered with status (${response.status})`);
      currentUrl = location;
    }
    return currentUrl;
  };
}
