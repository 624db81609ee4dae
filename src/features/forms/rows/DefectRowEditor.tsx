import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { DateField } from '@/components/DateTimeFields';
import { DetailLine } from '@/components/DetailLine';
import { Column, Row } from '@/components/Layout';
import { PillButton } from '@/components/PillButton';
import { RoundIconButton } from '@/components/RoundIconButton';
import { SeverityTag } from '@/components/Tag';
import { TextField } from '@/components/TextField';
import { defectRowSchema, parseValue, type DefectRow } from '@/domain/forms/values';
import { MAX_DEFECT_ROW_COUNT } from '@/domain/limits';
import { useConfirm } from '@/hooks/useConfirm';
import { useFormatters } from '@/hooks/useFormatters';
import { SPACING } from '@/theme/spacing';

import { AnswerPanel } from '../AnswerPanel';
import { useAnswer, useFormController, useVisibleError } from '../FormContext';
import type { AnswerRow } from '../formRows';
import { FormPhotos } from '../inputs/MediaInputs';
import { SeverityInput } from '../inputs/SeverityInput';
import { useAppendChild } from '../useAppendChild';

interface DefectFieldsProps {
  title: string;
  defect: DefectRow;
  error: string | undefined;
  onChange: (changes: Partial<DefectRow>) => void;
}

function DefectFields({ title, defect, error, onChange }: DefectFieldsProps): ReactElement {
  const { t } = useTranslation();
  const getTextProps = (name: 'description' | 'location' | 'responsible') => ({
    label: t(`forms.defects.${name}`),
    'aria-label': `${title}: ${t(`forms.defects.${name}`)}`,
    value: defect[name],
    onChangeText: (text: string) => onChange({ [name]: text }),
  });
  return (
    <>
      <TextField {...getTextProps('description')} isRequired multiline error={error} />
      <TextField {...getTextProps('location')} />
      <SeverityInput
        itemLabel={title}
        severity={defect.severity}
        onChange={(severity) => onChange({ severity })}
      />
      <TextField {...getTextProps('responsible')} />
      <DateField
        label={t('forms.defects.dueDate')}
        value={defect.dueDate}
        onChange={(dueDate) => onChange({ dueDate })}
        onClear={() => onChange({ dueDate: null })}
      />
    </>
  );
}

function DefectFacts({ defect }: { defect: DefectRow }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <>
      <AppText variant="input">{defect.description}</AppText>
      {defect.location !== '' && <DetailLine label={t('forms.defects.location')} value={defect.location} />}
      {defect.responsible !== '' && (
        <DetailLine label={t('forms.defects.responsible')} value={defect.responsible} />
      )}
      {defect.dueDate !== null && (
        <DetailLine label={t('forms.defects.dueDate')} value={formatDate(defect.dueDate)} />
      )}
    </>
  );
}

export function DefectRowEditor({ row }: { row: AnswerRow }): ReactElement | null {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { isReadOnly } = useFormController();
  const [value, saveValue] = useAnswer(row.key);
  const error = useVisibleError(row.field, row.key);
  const defect = parseValue(defectRowSchema, value);
  const number = row.itemIndex + 1;
  const title = t('forms.defects.title', { number });
  if (!defect) return null;

  async function removeDefect(): Promise<void> {
    const isConfirmed = await confirm({
      icon: 'trash-outline',
      hue: 'danger',
      title: t('forms.defects.confirmTitle'),
      body: t('forms.defects.confirmBody'),
      confirmLabel: t('common.remove'),
    });
    if (isConfirmed) saveValue(null);
  }

  return (
    <AnswerPanel>
      <Row style={!isReadOnly && styles.editableTitleRow}>
        <Column isFlexible>
          <AppText variant="rowTitle">{title}</AppText>
        </Column>
        {isReadOnly ? (
          <SeverityTag severity={defect.severity} />
        ) : (
          <RoundIconButton
            icon="trash-outline"
            variant="plain"
            hue="neutral"
            label={t('forms.defects.remove', { number })}
            onPress={removeDefect}
          />
        )}
      </Row>
      {isReadOnly ? (
        <DefectFacts defect={defect} />
      ) : (
        <DefectFields
          title={title}
          defect={defect}
          error={error}
          onChange={(changes) => saveValue({ ...defect, ...changes })}
        />
      )}
      <FormPhotos valueKey={row.key} label={title} />
    </AnswerPanel>
  );
}

export function DefectListFooter({
  valueKey,
  itemCount,
}: {
  valueKey: string;
  itemCount: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const { isReadOnly } = useFormController();
  const appendDefect = useAppendChild(valueKey, itemCount, MAX_DEFECT_ROW_COUNT);
  if (isReadOnly)
    return itemCount === 0 ? (
      <AppText variant="input" color="secondaryText">
        {t('forms.defects.none')}
      </AppText>
    ) : null;
  return (
    <PillButton
      isCompact
      variant="tinted"
      icon="add"
      label={t('forms.defects.add')}
      onPress={() =>
        appendDefect({ location: '', description: '', severity: 'routine', responsible: '', dueDate: null })
      }
    />
  );
}

const styles = StyleSheet.create({
  editableTitleRow: { marginVertical: -SPACING.sm, marginRight: -SPACING.sm },
});
