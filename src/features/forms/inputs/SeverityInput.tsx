import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, ChoiceChip } from '@/components/ChoiceChip';
import { FieldFrame } from '@/components/FieldFrame';
import { SEVERITIES, type Severity } from '@/domain/forms/values';
import { SEVERITY_APPEARANCES } from '@/theme/appearances';

interface SeverityInputProps {
  /** Prefix of the accessible names. */
  itemLabel: string;
  severity: Severity;
  onChange: (severity: Severity) => void;
}

export function SeverityInput({ itemLabel, severity, onChange }: SeverityInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldFrame label={t('forms.defects.severity')}>
      <ChipGroup role="radiogroup">
        {SEVERITIES.map((option) => {
          const label = t(`terms.severity.${option}`);
          return (
            <ChoiceChip
              key={option}
              {...SEVERITY_APPEARANCES[option]}
              label={label}
              accessibilityLabel={`${itemLabel}: ${label}`}
              isSelected={option === severity}
              onPress={() => onChange(option)}
            />
          );
        })}
      </ChipGroup>
    </FieldFrame>
  );
}
