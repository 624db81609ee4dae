import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Layout';
import { PillButton } from '@/components/PillButton';
import { useConfirm } from '@/hooks/useConfirm';
import { useAppDispatch, useAppStore } from '@/hooks/useStore';
import { discardOps, retryOps, selectOpsToDiscard } from '@/sync/queueThunks';

import { getChangeTitle } from './describeChange';
import { groupIntoChanges, type PendingChange } from './pendingChanges';

export function FailedChangeActions({
  change,
  subject,
}: {
  change: PendingChange;
  subject: string;
}): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const title = getChangeTitle(change, t);

  function describeLoss(): string {
    const opIds = new Set(change.ops.map(({ id }) => id));
    const dependentOps = selectOpsToDiscard(store.getState(), change.ops).filter(({ id }) => !opIds.has(id));
    const ownLoss = t('settings.changes.discardBody', { change: subject ? `${title}: ${subject}` : title });
    if (dependentOps.length === 0) return ownLoss;
    const dependentTitles = groupIntoChanges(dependentOps).map((dependent) => getChangeTitle(dependent, t));
    return `${ownLoss} ${t('settings.changes.discardDependents', { changes: dependentTitles.join(', ') })}`;
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      icon: 'trash-outline',
      hue: 'danger',
      title: t('settings.changes.discardTitle'),
      body: describeLoss(),
      confirmLabel: t('common.discard'),
    });
    if (isConfirmed) await dispatch(discardOps(change.ops));
  }

  return (
    <Row isWrapping>
      <PillButton
        isFlexible
        isCompact
        variant="tinted"
        hue="danger"
        label={t('common.discard')}
        accessibilityLabel={t('settings.changes.discardChange', { title })}
        onPress={confirmDiscard}
      />
      <PillButton
        isFlexible
        isCompact
        variant="tinted"
        label={t('common.retry')}
        accessibilityLabel={t('settings.changes.retryChange', { title })}
        onPress={() => dispatch(retryOps(change.ops))}
      />
    </Row>
  );
}
