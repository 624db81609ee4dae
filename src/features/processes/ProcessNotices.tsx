import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { isClosed, type Process } from '@/domain/processes/process';
import { useConfirm } from '@/hooks/useConfirm';
import { useSession } from '@/hooks/useSession';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { getProcessChange, type SyncOp } from '@/redux/database/syncOp';
import { selectLocalCopyReason, selectProcessAggregate } from '@/redux/selectors/processes';
import { dismissRefusal, removeLocalCopy } from '@/sync/queueThunks';
import { STATUS_APPEARANCES } from '@/theme/appearances';

function LocalCopyNotice({ processId, title }: { processId: string; title: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      icon: 'trash-outline',
      hue: 'danger',
      title: t('processes.localCopy.confirmTitle'),
      body: t('processes.localCopy.confirmBody'),
      confirmLabel: t('common.remove'),
    });
    if (isConfirmed) await dispatch(removeLocalCopy(processId));
  }

  return (
    <Notice
      icon="lock-closed-outline"
      hue="warning"
      title={title}
      body={t('processes.localCopy.body')}
      actions={[{ label: t('processes.localCopy.remove'), onPress: confirmRemoval }]}
    />
  );
}

function RefusalNotice({ refusedOp }: { refusedOp: SyncOp }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const change = getProcessChange(refusedOp);
  const comment = change && 'comment' in change ? change.comment : '';
  return (
    <Notice
      icon="alert-circle-outline"
      hue="danger"
      title={t(`sync.errors.${refusedOp.lastError ?? 'forbidden'}`)}
      body={comment ? t('processes.refusedComment', { comment }) : t('processes.refused')}
      actions={[
        {
          label: t('common.dismiss'),
          onPress: () => dispatch(dismissRefusal({ kind: 'process', key: refusedOp.parentId })),
        },
      ]}
    />
  );
}

/** What the user must know before working on a process: a local copy, a refusal, a failed op or a return. */
export function ProcessNotices({ process }: { process: Process }): ReactElement {
  const { t } = useTranslation();
  const { sync } = useSession();
  const localCopyReason = useAppSelector((state) => selectLocalCopyReason(state, process.id));
  const refusedOp = useAppSelector((state) => selectProcessAggregate(state, process.id).refusedOp);
  const failureCode = useAppSelector(
    (state) =>
      selectProcessAggregate(state, process.id).ops.find((syncOp) => syncOp.state === 'failed')?.lastError,
  );
  if (localCopyReason)
    return <LocalCopyNotice processId={process.id} title={t(`sync.errors.${localCopyReason}`)} />;
  return (
    <>
      {refusedOp && <RefusalNotice refusedOp={refusedOp} />}
      {failureCode && (
        <Notice
          icon="alert-circle-outline"
          hue="danger"
          title={t('processes.notSent')}
          body={t(`sync.errors.${failureCode}`)}
          actions={[
            { label: t('common.retry'), onPress: sync.syncNow },
            { label: t('processes.showUnsent'), onPress: () => router.navigate('/pending-changes') },
          ]}
        />
      )}
      {process.returnComment !== null && !isClosed(process) && (
        <Notice
          {...STATUS_APPEARANCES.returned}
          title={t('processes.returnedNotice')}
          body={process.returnComment}
        />
      )}
    </>
  );
}
