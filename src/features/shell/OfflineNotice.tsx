import type { ComponentProps, ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsOffline } from '@/redux/selectors/syncStatus';

/** Renders nothing while the app is online. */
export function OfflineNotice(noticeProps: Omit<ComponentProps<typeof Notice>, 'icon'>): ReactElement | null {
  return useAppSelector(selectIsOffline) ? <Notice icon="cloud-offline-outline" {...noticeProps} /> : null;
}
