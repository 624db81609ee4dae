import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import type { DefectStatus } from '@/domain/entities/defect';

import { FirstSyncGate } from '../shell/FirstSyncGate';

export function NoDefectsState({ status }: { status: DefectStatus }): ReactElement {
  const { t } = useTranslation();
  return (
    <FirstSyncGate>
      <EmptyState
        icon={status === 'open' ? 'checkmark-done-outline' : 'construct-outline'}
        title={t(status === 'open' ? 'defects.noneOpen' : 'defects.empty.fixedTitle')}
        body={t(`defects.empty.${status}`)}
      />
    </FirstSyncGate>
  );
}
