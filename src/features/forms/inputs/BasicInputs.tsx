import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/DateTimeFields';
import { FieldFrame } from '@/components/FieldFrame';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TextField } from '@/components/TextField';
import { useServices } from '@/services/ServicesContext';

import type { InputProps } from './inputProps';

export function TextInput({ frame, value, onChange }: InputProps): ReactElement {
  return (
    <TextField {...frame} multiline value={typeof value === 'string' ? value : ''} onChangeText={onChange} />
  );
}

export function YesNoInput({ frame, value, onChange }: InputProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const segments = [
    { value: true, label: t('common.yes'), icon: 'checkmark' as const },
    { value: false, label: t('common.no'), icon: 'close' as const },
  ].map((segment) => ({ ...segment, accessibilityLabel: `${frame.label}: ${segment.label}` }));

  function selectAnswer(answer: boolean): void {
    haptics.play('selection');
    if (answer !== value) onChange(answer);
    else if (!frame.isRequired) onChange(null);
  }

  return (
    <FieldFrame {...frame}>
      <SegmentedControl
        segments={segments}
        value={typeof value === 'boolean' ? value : null}
        onChange={selectAnswer}
      />
    </FieldFrame>
  );
}

export function DateInput({ frame, value, onChange }: InputProps): ReactElement {
  return (
    <DateField
      {...frame}
      value={typeof value === 'string' ? value : null}
      onChange={onChange}
      onClear={frame.isRequired ? undefined : () => onChange(null)}
    />
  );
}
