import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RoundIconButton } from '@/components/RoundIconButton';
import { Sheet } from '@/components/Sheet';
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

  function openEditor(): void {
    setOpenOverlay(null);
    router.navigate(`/processes/${process.id}/edit`);
  }

  function cancelProcess(comment: string): void {
    dispatch(changeProcess(process.id, { type: 'cancel', comment }));
    setOpenOverlay(null);
  }

  async function deleteProcess(): Promise<void> {
    setOpenOverlay(null);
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
        <Sheet title={t('processes.actions.more')} onClose={() => setOpenOverlay(null)}>
          {canRequest('assign') && (
            <ListRow
              variant="plain"
              leading={<IconTile icon="create-outline" hue="primary" />}
              title={t('processes.actions.edit')}
              onPress={openEditor}
            />
          )}
          {canRequest('cancel') && (
            <ListRow
              variant="plain"
              leading={<IconTile icon="close-circle-outline" hue="warning" />}
              title={t('processes.actions.cancel')}
              onPress={() => setOpenOverlay('cancelDialog')}
            />
          )}
          <ListRow
            variant="plain"
            leading={<IconTile icon="trash-outline" hue="danger" />}
            title={t('processes.actions.delete')}
            onPress={deleteProcess}
          />
        </Sheet>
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
