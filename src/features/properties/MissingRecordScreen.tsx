import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { ScrollBody } from '@/components/ScrollBody';
import { goBack, StackScreen } from '@/components/StackScreen';

import { FirstSyncGate } from '../shell/FirstSyncGate';

/** Shown for a link to a property, unit or contact that the device does not hold. */
export function MissingRecordScreen({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={title}>
      <ScrollBody>
        <FirstSyncGate>
          <EmptyState
            icon="help-outline"
            title={t('properties.missingRecord.title')}
            body={t('properties.missingRecord.body')}
            action={{ label: t('common.close'), onPress: goBack }}
          />
        </FirstSyncGate>
      </ScrollBody>
    </StackScreen>
  );
}
