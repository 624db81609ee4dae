import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Layout';
import { RoundIconButton } from '@/components/RoundIconButton';
import { formatDuration } from '@/i18n/formatDuration';

interface PeriodStepperProps {
  unit: 'week' | 'month';
  label: string;
  /** Null while the total is unknown. */
  totalMinutes: number | null;
  onStep: (offset: -1 | 1) => void;
}

/** The total of a week or month, between the buttons for the previous and the next one. */
export function PeriodStepper({ unit, label, totalMinutes, onStep }: PeriodStepperProps): ReactElement {
  const { t } = useTranslation();
  const total = totalMinutes === null ? '–' : formatDuration(totalMinutes);
  return (
    <Row gap="xs">
      <RoundIconButton icon="chevron-back" label={t(`time.${unit}.previous`)} onPress={() => onStep(-1)} />
      <Column isFlexible accessible aria-label={`${label}: ${total}`} aria-live="polite">
        <AppText variant="label" color="secondaryText" isCentered>
          {label}
        </AppText>
        <AppText variant="figure" isCentered maxFontSizeMultiplier={1.2}>
          {total}
        </AppText>
      </Column>
      <RoundIconButton icon="chevron-forward" label={t(`time.${unit}.next`)} onPress={() => onStep(1)} />
    </Row>
  );
}
