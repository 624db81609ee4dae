import type { LinkOpener } from '@/services/system';

import { LOOPBACK_HOST } from './addresses';

/** The dev identity provider advertises a loopback URL, which a phone reaches only through `emulatorHost`. */
export function createDevLinkOpener(links: LinkOpener, emulatorHost: string): LinkOpener {
  return {
    ...links,
    openAuthSession: (url, redirectUrl) =>
      links.openAuthSession(url.replace(`//${LOOPBACK_HOST}:`, `//${emulatorHost}:`), redirectUrl),
  };
}
