import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { FieldFrame } from '@/components/FieldFrame';
import { Notice } from '@/components/Notice';
import { TextField } from '@/components/TextField';
import { findPreviousMeter } from '@/domain/entities/meter';
import {
  isLowerReading,
  meterReadingSchema,
  parseValue,
  type FormValue,
  type MeterReading,
} from '@/domain/forms/values';
import { useFormatters } from '@/hooks/useFormatters';

import { usePreviousAnswers } from '../../previousCondition/usePreviousAnswers';
import { AnswerPanel } from '../AnswerPanel';
import { useSnapshot } from '../FormContext';
import type { InputProps } from './inputProps';
import { findImpliedMeter, MeterChoice } from './MeterChoice';
import { DecimalField } from './NumberInput';

const UNREAD_METER = { reading: null, previousReading: null, comment: '' };

export function MeterInput({ row, frame, value, onChange }: InputProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDecimal } = useFormatters();
  const meters = useSnapshot((snapshot) => snapshot.meters);
  const [previousAnswer] = usePreviousAnswers(row);
  const impliedMeter =
    parseValue(meterReadingSchema, previousAnswer?.value) ?? findImpliedMeter(row.cardTitle, meters);
  const answer =
    parseValue(meterReadingSchema, value) ?? (impliedMeter && { ...impliedMeter, ...UNREAD_METER });
  const previousMeter = answer && findPreviousMeter(meters, answer);
  const isLower =
    answer !== null && isLowerReading({ ...answer, previousReading: previousMeter?.reading ?? null });
  const getLabels = (label: string): { label: string; 'aria-label': string } => ({
    label,
    'aria-label': `${row.cardTitle}: ${label}`,
  });

  function saveAnswer(changedAnswer: Omit<MeterReading, 'previousReading'>): void {
    onChange({
      ...changedAnswer,
      previousReading: findPreviousMeter(meters, changedAnswer)?.reading ?? null,
    });
  }

  return (
    <FieldFrame {...frame}>
      <AnswerPanel>
        <MeterChoice
          labelPrefix={row.cardTitle}
          meters={meters}
          selectedMeter={answer}
          onSelect={(identity) => saveAnswer({ ...UNREAD_METER, ...answer, ...identity })}
        />
        {answer && (
          <>
            <TextField
              {...getLabels(t('forms.meter.serialNumber'))}
              autoCapitalize="characters"
              autoCorrect={false}
              value={answer.serialNumber}
              onChangeText={(serialNumber) => saveAnswer({ ...answer, serialNumber })}
            />
            <DecimalField
              {...getLabels(t('forms.meter.reading'))}
              isRequired={frame.isRequired}
              hint={
                previousMeter
                  ? t('forms.meter.previous', {
                      reading: formatDecimal(previousMeter.reading),
                      date: formatDate(previousMeter.readAt),
                    })
                  : undefined
              }
              value={answer.reading}
              onChange={(reading) => saveAnswer({ ...answer, reading })}
            />
            {isLower && (
              <Notice
                icon="trending-down"
                hue="warning"
                title={t('forms.meter.lower')}
                body={t('forms.meter.lowerBody')}
              />
            )}
            {(isLower || answer.comment !== '') && (
              <TextField
                {...getLabels(t('forms.meter.comment'))}
                isRequired={isLower}
                multiline
                value={answer.comment}
                onChangeText={(comment) => saveAnswer({ ...answer, comment })}
              />
            )}
          </>
        )}
      </AnswerPanel>
    </FieldFrame>
  );
}

/** The previous reading and the confirming comment, below a read-only reading. */
export function MeterNotes({ value }: { value: FormValue | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const answer = parseValue(meterReadingSchema, value);
  if (!answer) return null;
  return (
    <>
      {answer.previousReading !== null && (
        <AppText color="secondaryText">
          {t('forms.meter.previousOnly', { reading: formatDecimal(answer.previousReading) })}
        </AppText>
      )}
      {answer.comment !== '' && <AppText color="warning">{answer.comment}</AppText>}
    </>
  );
}
