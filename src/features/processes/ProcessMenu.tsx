import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ActionSheet';
import { RoundIconButton } from '@/components/RoundIconButton';
import { goBack } from '@/components/StackScreen';
import { TextPromptDialog } from '@/components/TextPromptDialog';
import type { Process } from '@/domain/processes/process';
import { useConfirm } from '@/hooks/useConfirm';
import { useAppDispatch } from '@/hooks/useStore';
import { changeProcess } from '@/redux/processThunks';

import { useProcessPermissions } from './useProcessPermissions';

/** The manager's less frequent actions: reassign or edit, cancel and delete. */
export function ProcessMenu({ process }: { process: Process }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { canRequest } = useProcessPermissions(process);
  const [openOverlay, setOpenOverlay] = useState<'menu' | 'cancelDialog' | null>(null);
  if (!canRequest('delete')) return null;

  function cancelProcess(comment: string): void {
    dispatch(changeProcess(process.id, { type: 'cancel', comment }));
    setOpenOverlay(null);
  }

  async function deleteProcess(): Promise<void> {
    const isConfirmed = await confirm({
      icon: 'trash-outline',
      hue: 'danger',
      title: t('processes.deleteDialog.title'),
      body: t('processes.deleteDialog.body'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    dispatch(changeProcess(process.id, { type: 'delete' }));
    goBack();
  }

  return (
    <>
      <RoundIconButton
        icon="ellipsis-horizontal"
        variant="header"
        label={t('processes.actions.more')}
        onPress={() => setOpenOverlay('menu')}
      />
      {openOverlay === 'menu' && (
        <ActionSheet
          title={t('processes.actions.more')}
          onClose={() => setOpenOverlay(null)}
          actions={[
            {
              icon: 'create-outline',
              hue: 'primary',
              title: t('processes.actions.edit'),
              isHidden: !canRequest('assign'),
              onPress: () => router.navigate(`/processes/${process.id}/edit`),
            },
            {
              icon: 'close-circle-outline',
              hue: 'warning',
              title: t('processes.actions.cancel'),
              isHidden: !canRequest('cancel'),
              isSubmenu: true,
              onPress: () => setOpenOverlay('cancelDialog'),
            },
            {
              icon: 'trash-outline',
              hue: 'danger',
              title: t('processes.actions.delete'),
              onPress: deleteProcess,
            },
          ]}
        />
      )}
      {openOverlay === 'cancelDialog' && (
        <TextPromptDialog
          icon="close-circle-outline"
          hue="danger"
          title={t('processes.cancelDialog.title')}
          body={t('processes.cancelDialog.body')}
          inputLabel={t('processes.cancelDialog.comment')}
          isMultiline
          confirmLabel={t('processes.actions.cancel')}
          cancelLabel={t('processes.cancelDialog.keep')}
          onConfirm={cancelProcess}
          onCancel={() => setOpenOverlay(null)}
        />
      )}
    </>
  );
}
