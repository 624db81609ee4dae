import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import type { FormValue } from '@/domain/forms/values';
import { hasAnswerChanged } from '@/domain/previousCondition/compareCondition';
import { useFormatters } from '@/hooks/useFormatters';
import { SPACING } from '@/theme/spacing';

import { DefectPhotos } from '../defects/DefectPhotos';
import { useFormController, useSnapshot } from '../forms/FormContext';
import type { AnswerRow } from '../forms/formRows';
import { formatConditionValue } from './formatConditionValue';
import { usePreviousAnswers } from './usePreviousAnswers';

/** Says what "Before" refers to. */
export function PreviousConditionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const submittedAt = useSnapshot(({ context }) => context?.previousCondition?.submittedAt);
  if (submittedAt === undefined) return null;
  return (
    <Notice
      icon="time-outline"
      hue="navy"
      body={t('defects.previous.notice', { date: formatDate(submittedAt) })}
    />
  );
}

/** What the previous process recorded for `row`, highlighted if `value` differs from it. */
export function PreviousAnswers({
  row,
  value,
}: {
  row: AnswerRow;
  value: FormValue | undefined;
}): ReactElement[] | null {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { processId } = useFormController();
  const answers = usePreviousAnswers(row);
  // A meter shows its own last reading, which may come from a process of another template.
  if (processId === null || row.field.type === 'meter_reading') return null;
  const photoLabel = t('defects.previous.photoLabel', { label: `${row.cardTitle}, ${row.label}` });
  return answers.map((previous, answerIndex) => {
    const hasChanged = hasAnswerChanged(previous.value, value);
    const color = hasChanged ? 'warning' : 'secondaryText';
    const answer = formatConditionValue(t, formatters, row.field, previous.value);
    return (
      <Column key={answerIndex} gap="xs" style={styles.answer}>
        <Row gap="xs">
          <Icon name={hasChanged ? 'swap-horizontal' : 'time-outline'} size={14} color={color} />
          <Column isFlexible>
            <AppText variant="caption" color={color}>
              {t(hasChanged ? 'defects.previous.changedAnswer' : 'defects.previous.answer', { answer })}
            </AppText>
          </Column>
        </Row>
        <DefectPhotos isCompact processId={processId} mediaKeys={previous.mediaKeys} label={photoLabel} />
      </Column>
    );
  });
}

const styles = StyleSheet.create({ answer: { paddingVertical: SPACING.xs } });
