import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { PillButton } from '@/components/PillButton';
import { TextPromptDialog } from '@/components/TextPromptDialog';
import type { Process } from '@/domain/processes/process';
import { useConfirm } from '@/hooks/useConfirm';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { changeProcess } from '@/redux/processThunks';
import { selectContentState } from '@/redux/selectors/processes';
import { STATUS_APPEARANCES } from '@/theme/appearances';

/** Return and Approve, for the footer of a submitted process. */
export function ReviewButtons({
  process,
  onDecided,
}: {
  process: Process;
  onDecided?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const isContentCurrent = useAppSelector((state) => selectContentState(state, process.id) === 'current');
  const [isReturnDialogOpen, setIsReturnDialogOpen] = useState(false);
  const expectedSubmissionCount = process.submissionCount;

  async function approveProcess(): Promise<void> {
    const isConfirmed = await confirm({
      ...STATUS_APPEARANCES.approved,
      title: t('processes.approveDialog.title'),
      body: t('processes.approveDialog.body'),
      confirmLabel: t('processes.actions.approve'),
    });
    if (!isConfirmed) return;
    dispatch(changeProcess(process.id, { type: 'approve', expectedSubmissionCount }));
    onDecided?.();
  }

  function returnProcess(comment: string): void {
    dispatch(changeProcess(process.id, { type: 'return', expectedSubmissionCount, comment }));
    onDecided?.();
  }

  return (
    <>
      {!isContentCurrent && (
        <AppText color="secondaryText" isCentered style={styles.hint}>
          {t('processes.contentOutdated')}
        </AppText>
      )}
      <PillButton
        isFlexible
        variant="outlined"
        label={t('processes.actions.return')}
        onPress={() => setIsReturnDialogOpen(true)}
      />
      <PillButton
        isFlexible
        label={t('processes.actions.approve')}
        isDisabled={!isContentCurrent}
        onPress={approveProcess}
      />
      {isReturnDialogOpen && (
        <TextPromptDialog
          {...STATUS_APPEARANCES.returned}
          title={t('processes.returnDialog.title')}
          body={t('processes.returnDialog.body')}
          inputLabel={t('processes.returnDialog.comment')}
          isMultiline
          requiredMessage={t('sync.errors.comment_required')}
          confirmLabel={t('processes.actions.return')}
          onConfirm={returnProcess}
          onCancel={() => setIsReturnDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ hint: { width: '100%' } });
