import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyStateScreen } from '@/components/EmptyStateScreen';
import { goBack } from '@/components/StackScreen';
import type { FieldType } from '@/domain/forms/schema';
import { resolveForm } from '@/domain/forms/resolveForm';
import { useAppSelector } from '@/hooks/useStore';
import { selectFormValues } from '@/redux/selectors/processes';

import { isAnswerRow, listSectionRows, type AnswerRow } from '../forms/formRows';
import { ProcessGate, type LoadedProcess } from '../processes/ProcessGate';
import { useProcessPermissions } from '../processes/useProcessPermissions';

const FIELD_TYPES: Record<'photo' | 'signature', FieldType[]> = {
  photo: ['photo', 'checklist', 'defect_list'],
  signature: ['signature'],
};

export interface LoadedField extends LoadedProcess {
  row: AnswerRow;
}

interface FieldGateProps {
  processId: string;
  valueKey: string | null | undefined;
  attachmentKind: keyof typeof FIELD_TYPES;
  children: (loaded: LoadedField) => ReactNode;
}

function EditableField({
  process,
  template,
  valueKey,
  attachmentKind,
  children,
}: FieldGateProps & LoadedProcess): ReactNode {
  const { t } = useTranslation();
  const { canEdit } = useProcessPermissions(process);
  const values = useAppSelector((state) => selectFormValues(state, process.id));
  const row = useMemo(
    () =>
      resolveForm(template.schema, values)
        .flatMap(listSectionRows)
        .filter(isAnswerRow)
        .find(({ key }) => key === valueKey),
    [template, values, valueKey],
  );
  if (canEdit && row && FIELD_TYPES[attachmentKind].includes(row.field.type)) {
    return children({ process, template, row });
  }
  return (
    <EmptyStateScreen
      screenTitle={template.title}
      icon="lock-closed-outline"
      title={t('capture.fieldUnavailable.title')}
      body={t('capture.fieldUnavailable.body')}
      action={{ label: t('common.close'), onPress: goBack }}
    />
  );
}

/** Renders `children` while the user can edit the form and it shows a field that takes `attachmentKind`. */
export function FieldGate(gateProps: FieldGateProps): ReactElement {
  return (
    <ProcessGate processId={gateProps.processId} needsContent>
      {(loaded) => <EditableField {...gateProps} {...loaded} />}
    </ProcessGate>
  );
}
