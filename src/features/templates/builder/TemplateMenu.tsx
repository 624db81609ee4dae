import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ActionSheet';
import { RoundIconButton } from '@/components/RoundIconButton';
import { goBack } from '@/components/StackScreen';
import type { FormTemplate } from '@/domain/entities/template';
import { pickContent } from '@/domain/templates/templateContent';
import { useConfirm } from '@/hooks/useConfirm';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectTemplateVersions, selectUsers } from '@/redux/selectors/rows';
import { useServices } from '@/services/ServicesContext';

import { discardDraft, saveDraft } from '../templateDrafts';
import { formatCopyName, formatTemplateTitle } from '../templateTexts';
import type { TemplateEditor } from '../useTemplateEditor';

function VersionSheet({ editor, onClose }: { editor: TemplateEditor; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const confirm = useConfirm();
  const users = useAppSelector(selectUsers);
  const versions = useAppSelector(selectTemplateVersions)
    .filter(({ templateId }) => templateId === editor.templateId)
    .sort((first, second) => second.version - first.version);

  function formatPublication({ publishedAt, publishedBy }: FormTemplate): string {
    const publisherName = users.find(({ id }) => id === publishedBy)?.name ?? t('common.unknownUser');
    return `${formatDateTime(publishedAt)} · ${publisherName}`;
  }

  async function restoreVersion(template: FormTemplate): Promise<void> {
    const isConfirmed = await confirm({
      icon: 'time-outline',
      hue: 'primary',
      title: t('templates.restoreDialog.title', { version: template.version }),
      body: t('templates.restoreDialog.body'),
      confirmLabel: t('templates.restoreDialog.confirm'),
    });
    if (isConfirmed) editor.updateContent(pickContent(template));
  }

  return (
    <ActionSheet
      title={t('templates.menu.versions')}
      onClose={onClose}
      actions={versions.map((template) => ({
        icon: template === versions[0] ? 'checkmark-circle-outline' : 'time-outline',
        hue: template === versions[0] ? 'success' : 'neutral',
        title: t('templates.version', { version: template.version }),
        subtitle: formatPublication(template),
        onPress: () => restoreVersion(template),
      }))}
    />
  );
}

export function TemplateMenu({ editor }: { editor: TemplateEditor }): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [openSheet, setOpenSheet] = useState<'menu' | 'versions' | null>(null);
  const { templateId, content, latest, draft } = editor;

  function duplicateTemplate(): void {
    const copyId = createId();
    dispatch(saveDraft(copyId, { ...content, title: formatCopyName(t, formatTemplateTitle(t, content)) }));
    router.replace(`/templates/${copyId}`);
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      icon: 'trash-outline',
      hue: 'danger',
      title: t('templates.discardDialog.title'),
      body: latest
        ? t('templates.discardDialog.published', { version: latest.version })
        : t('templates.discardDialog.unpublished'),
      confirmLabel: t('common.discard'),
    });
    if (!isConfirmed) return;
    if (!latest) goBack();
    dispatch(discardDraft(templateId));
  }

  return (
    <>
      <RoundIconButton
        icon="ellipsis-horizontal"
        variant="header"
        label={t('templates.menu.title')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet
          title={t('templates.menu.title')}
          onClose={() => setOpenSheet(null)}
          actions={[
            {
              icon: 'time-outline',
              hue: 'primary',
              title: t('templates.menu.versions'),
              isHidden: !latest,
              isSubmenu: true,
              onPress: () => setOpenSheet('versions'),
            },
            {
              icon: 'copy-outline',
              hue: 'primary',
              title: t('templates.menu.duplicate'),
              onPress: duplicateTemplate,
            },
            {
              icon: 'trash-outline',
              hue: 'danger',
              title: t('templates.menu.discard'),
              isHidden: !draft,
              onPress: confirmDiscard,
            },
          ]}
        />
      )}
      {openSheet === 'versions' && <VersionSheet editor={editor} onClose={() => setOpenSheet(null)} />}
    </>
  );
}
