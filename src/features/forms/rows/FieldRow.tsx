import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { FieldFrame } from '@/components/FieldFrame';
import { Column, Row } from '@/components/Layout';
import type { FieldType } from '@/domain/forms/schema';
import { useFormatters } from '@/hooks/useFormatters';
import { formatAnswer } from '@/i18n/formatAnswer';
import { SIZES } from '@/theme/spacing';

import { PreviousAnswers } from '../../previousCondition/PreviousAnswers';
import { useAnswer, useFormController, useVisibleError } from '../FormContext';
import type { AnswerRow } from '../formRows';
import { DateInput, TextInput, YesNoInput } from '../inputs/BasicInputs';
import { MultiChoiceInput, SingleChoiceInput } from '../inputs/ChoiceInputs';
import { GpsInput } from '../inputs/GpsInput';
import type { InputProps } from '../inputs/inputProps';
import { PhotoInput, SignatureInput } from '../inputs/MediaInputs';
import { MeterInput, MeterNotes } from '../inputs/MeterInput';
import { NumberInput } from '../inputs/NumberInput';
import { MarkRestButton } from './MarkRestButton';

/** The label of a checklist or defect list, whose items are rows of their own. */
function ListLabel({ row, frame }: InputProps): ReactElement {
  const hasButton = !useFormController().isReadOnly && row.field.type === 'checklist';
  if (!hasButton) return <FieldFrame {...frame} />;
  return (
    <Row style={styles.checklistLabel}>
      <Column isFlexible>
        <FieldFrame {...frame} />
      </Column>
      <MarkRestButton field={row.field} valueKey={row.key} cardTitle={row.cardTitle} position="header" />
    </Row>
  );
}

function AnswerText({ row, frame, value }: InputProps): ReactElement {
  const { t } = useTranslation();
  const text = formatAnswer(t, useFormatters(), row.field, value);
  return (
    <Column gap="xs">
      <AppText variant="label">{frame.label}</AppText>
      <AppText variant="input" color={text === null ? 'secondaryText' : 'text'} selectable>
        {text ?? t('forms.notAnswered')}
      </AppText>
      {row.field.type === 'meter_reading' && <MeterNotes value={value} />}
    </Column>
  );
}

/** For each field type, its component while editable and while read-only. */
const FIELD_COMPONENTS: Record<
  FieldType,
  { editable: ComponentType<InputProps>; readOnly: ComponentType<InputProps> }
> = {
  text: { editable: TextInput, readOnly: AnswerText },
  number: { editable: NumberInput, readOnly: AnswerText },
  yes_no: { editable: YesNoInput, readOnly: AnswerText },
  single_choice: { editable: SingleChoiceInput, readOnly: AnswerText },
  multi_choice: { editable: MultiChoiceInput, readOnly: AnswerText },
  date: { editable: DateInput, readOnly: AnswerText },
  meter_reading: { editable: MeterInput, readOnly: AnswerText },
  gps_stamp: { editable: GpsInput, readOnly: AnswerText },
  photo: { editable: PhotoInput, readOnly: PhotoInput },
  signature: { editable: SignatureInput, readOnly: SignatureInput },
  checklist: { editable: ListLabel, readOnly: ListLabel },
  defect_list: { editable: ListLabel, readOnly: ListLabel },
};

export function FieldRow({ row }: { row: AnswerRow }): ReactElement {
  const { isReadOnly } = useFormController();
  const [value, saveValue] = useAnswer(row.key);
  const error = useVisibleError(row.field, row.key);
  const FieldComponent = FIELD_COMPONENTS[row.field.type][isReadOnly ? 'readOnly' : 'editable'];
  return (
    <>
      <FieldComponent
        row={row}
        frame={{ label: row.label, isRequired: row.field.required && !isReadOnly, error }}
        value={value}
        onChange={saveValue}
      />
      <PreviousAnswers row={row} value={value} />
    </>
  );
}

const styles = StyleSheet.create({ checklistLabel: { minHeight: SIZES.touchTarget } });
