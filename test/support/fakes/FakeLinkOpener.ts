import type { LinkOpener } from '@/services/system';

export class FakeLinkOpener implements LinkOpener {
  readonly openedUrls: string[] = [];
  settingsOpenCount = 0;
  hasUrlHandler = true;

  openUrl = (url: string): Promise<boolean> => {
    if (this.hasUrlHandler) this.openedUrls.push(url);
    return Promise.resolve(this.hasUrlHandler);
  };

  openSettings = (): Promise<void> => {
    this.settingsOpenCount += 1;
    return Promise.resolve();
  };

  createAppUrl = (path: string): string => `keyround://${path}`;

  openAuthSession: LinkOpener['openAuthSession'] = () => Promise.resolve(null);
}
