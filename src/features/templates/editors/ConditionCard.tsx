import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { FieldFrame } from '@/components/FieldFrame';
import { SectionCard } from '@/components/SectionCard';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SelectField } from '@/components/SelectField';
import { SwitchRow } from '@/components/SwitchRow';
import { TextField } from '@/components/TextField';
import type { FieldDef } from '@/domain/forms/schema';
import type { Condition, ControllingField } from '@/domain/templates/conditions';

import { DecimalField } from '../../forms/inputs/NumberInput';
import { FIELD_TYPE_APPEARANCES } from '../fieldTypeOptions';
import type { FieldFormValues } from './fieldForm';

interface AnswerInputProps {
  field: FieldDef;
  answer: Condition['equals'];
  error: string | undefined;
  onChange: (answer: Condition['equals']) => void;
}

function AnswerInput({ field, answer, error, onChange }: AnswerInputProps): ReactElement {
  const { t } = useTranslation();
  const label = t(
    field.type === 'multi_choice' ? 'templates.condition.includes' : 'templates.condition.equals',
  );
  const frameProps = { label, error, isRequired: true };
  switch (field.type) {
    case 'yes_no':
      return (
        <FieldFrame {...frameProps}>
          <SegmentedControl
            segments={[
              { value: true, label: t('common.yes') },
              { value: false, label: t('common.no') },
            ]}
            value={answer}
            onChange={onChange}
          />
        </FieldFrame>
      );
    case 'number':
      return (
        <DecimalField
          {...frameProps}
          canBeNegative
          value={typeof answer === 'boolean' ? null : answer}
          onChange={(value) => onChange(value ?? '')}
        />
      );
    case 'text':
      return (
        <TextField {...frameProps} value={typeof answer === 'string' ? answer : ''} onChangeText={onChange} />
      );
    default:
      return (
        <SelectField
          {...frameProps}
          options={(field.options ?? []).map((option) => ({ id: option, label: option }))}
          selectedId={String(answer)}
          onChange={(option) => onChange(option ?? '')}
        />
      );
  }
}

interface ConditionCardProps {
  control: Control<FieldFormValues>;
  controllingFields: ControllingField[];
}

export function ConditionCard({ control, controllingFields }: ConditionCardProps): ReactElement {
  const { t } = useTranslation();
  const hasCondition = useController({ control, name: 'hasCondition' });
  const conditionKey = useController({ control, name: 'conditionKey' });
  const answer = useController({ control, name: 'conditionAnswer' });
  const findField = (key: string | null): FieldDef | undefined =>
    controllingFields.find(({ field }) => field.key === key)?.field;
  const controllingField = findField(conditionKey.field.value);

  function selectField(key: string | null): void {
    if (key === conditionKey.field.value) return;
    conditionKey.field.onChange(key);
    answer.field.onChange(findField(key)?.type === 'yes_no' ? true : '');
  }

  return (
    <SectionCard icon="git-branch-outline" title={t('templates.condition.title')}>
      {controllingFields.length > 0 || hasCondition.field.value ? (
        <SwitchRow
          label={t('templates.condition.toggle')}
          isOn={hasCondition.field.value}
          onChange={hasCondition.field.onChange}
        />
      ) : (
        <AppText color="secondaryText">{t('templates.condition.unavailable')}</AppText>
      )}
      {hasCondition.field.value && (
        <SelectField
          label={t('templates.condition.field')}
          isRequired
          error={conditionKey.fieldState.error?.message}
          emptyText={t('templates.condition.unavailable')}
          options={controllingFields.map(({ field, sectionTitle }) => ({
            id: field.key,
            label: field.label,
            detail: sectionTitle,
            tile: FIELD_TYPE_APPEARANCES[field.type],
          }))}
          selectedId={conditionKey.field.value}
          onChange={selectField}
        />
      )}
      {hasCondition.field.value && controllingField && (
        <AnswerInput
          field={controllingField}
          answer={answer.field.value}
          error={answer.fieldState.error?.message}
          onChange={answer.field.onChange}
        />
      )}
    </SectionCard>
  );
}
