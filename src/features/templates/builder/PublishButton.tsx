import { router, useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { PillButton } from '@/components/PillButton';
import type { TemplateError } from '@/domain/templates/validateTemplate';
import { useConfirm } from '@/hooks/useConfirm';
import { useAppDispatch } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';

import { publishTemplate } from '../templateDrafts';
import { formatTemplateError, formatTemplateTitle } from '../templateTexts';
import type { TemplateEditor } from '../useTemplateEditor';

interface PublishButtonProps {
  editor: TemplateEditor;
  errors: readonly TemplateError[];
  /** Called when the user chooses an error of the whole template. */
  onShowDetails: () => void;
}

export function PublishButton({ editor, errors, onShowDetails }: PublishButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { showSuccess, showWarning } = useToast();
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const { content, latest, draft, openScreen } = editor;

  async function confirmPublication(): Promise<void> {
    const expectedVersion = (latest?.version ?? 0) + 1;
    const isConfirmed = await confirm({
      icon: 'cloud-upload-outline',
      hue: 'primary',
      title: t('templates.publish.title', { version: expectedVersion }),
      body: t(latest ? 'templates.publish.nextBody' : 'templates.publish.firstBody'),
      confirmLabel: t('templates.publish.action'),
    });
    // The Undo of a toast stays available while the dialog is open.
    const entry = editor.getCurrentEntry();
    if (!isConfirmed || !entry) return;
    const { title, version } = await dispatch(publishTemplate(entry));
    if (version > expectedVersion) showWarning(t('templates.publish.superseded', { version }));
    else showSuccess(t('templates.publish.done', { title, version }));
    if (navigation.isFocused()) router.dismissTo('/templates');
  }

  function createErrorAction({ code, section, field }: TemplateError): SheetAction {
    return {
      icon: 'alert-circle-outline',
      hue: 'danger',
      title: field?.label ?? section?.title ?? formatTemplateTitle(t, content),
      subtitle: formatTemplateError(t, code),
      onPress: section
        ? () => openScreen(field ? 'field' : 'section', { sectionKey: section.key, fieldKey: field?.key })
        : onShowDetails,
    };
  }

  return (
    <>
      <PillButton
        isFlexible
        label={t('templates.publish.action')}
        isDisabled={latest && !draft}
        onPress={errors.length > 0 ? () => setAreErrorsVisible(true) : confirmPublication}
      />
      {areErrorsVisible && (
        <ActionSheet
          title={t('templates.publish.errorsTitle')}
          actions={errors.map(createErrorAction)}
          onClose={() => setAreErrorsVisible(false)}
        />
      )}
    </>
  );
}
