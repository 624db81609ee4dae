import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/PillButton';
import { StackScreen } from '@/components/StackScreen';
import type { TemplateContent } from '@/domain/entities/template';
import type { FormValues } from '@/domain/forms/values';
import { useToast } from '@/hooks/useToast';

import { useFormController } from '../forms/FormContext';
import { FormHost } from '../forms/FormHost';
import { FormList } from '../forms/FormList';
import { FormProgressBar } from '../forms/FormProgressBar';
import type { FormSource } from '../forms/formSnapshot';
import { SectionChips } from '../forms/SectionChips';
import { TemplateGate } from './TemplateGate';
import { formatTemplateTitle } from './templateTexts';
import type { TemplateRouteParams } from './useTemplateEditor';

function ValidateButton(): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { getSnapshot, revealErrors } = useFormController();
  function validateAnswers(): void {
    if (getSnapshot().errors.size > 0) revealErrors();
    else showSuccess(t('templates.preview.complete'));
  }
  return (
    <PillButton
      isFlexible
      variant="tinted"
      label={t('templates.preview.validate')}
      onPress={validateAnswers}
    />
  );
}

function TemplatePreview({ content }: { content: TemplateContent }): ReactElement {
  const { t } = useTranslation();
  const [values, setValues] = useState<FormValues>({});
  const source = useMemo(
    (): FormSource => ({
      template: content,
      processId: null,
      isReadOnly: false,
      selectValues: () => values,
      saveValues: (changedValues) => setValues((current) => ({ ...current, ...changedValues })),
    }),
    [content, values],
  );
  return (
    <FormHost source={source}>
      <StackScreen
        title={formatTemplateTitle(t, content)}
        subtitle={t('templates.preview.subtitle')}
        headerContent={<FormProgressBar />}
        footer={<ValidateButton />}
      >
        <SectionChips />
        <FormList />
      </StackScreen>
    </FormHost>
  );
}

export function TemplatePreviewScreen(params: TemplateRouteParams): ReactElement {
  return <TemplateGate {...params}>{({ content }) => <TemplatePreview content={content} />}</TemplateGate>;
}
