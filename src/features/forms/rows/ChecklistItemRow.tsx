import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio } from 'react-native';

import { AppText } from '@/components/AppText';
import { CheckboxRow } from '@/components/CheckboxRow';
import { ChoiceChip } from '@/components/ChoiceChip';
import { FieldError } from '@/components/FieldFrame';
import { Column, Row } from '@/components/Layout';
import { SeverityTag, Tag } from '@/components/Tag';
import { TextField } from '@/components/TextField';
import {
  checklistItemSchema,
  createChecklistItem,
  parseValue,
  type ChecklistItem,
  type Rating,
} from '@/domain/forms/values';
import { useServices } from '@/services/ServicesContext';
import { createStylesHook } from '@/theme';
import { RATING_APPEARANCES } from '@/theme/appearances';

import { PreviousAnswers } from '../../previousCondition/PreviousAnswers';
import { AnswerPanel } from '../AnswerPanel';
import { useAnswer, useFormController, useVisibleError } from '../FormContext';
import type { AnswerRow } from '../formRows';
import { FormPhotos } from '../inputs/MediaInputs';
import { SeverityInput } from '../inputs/SeverityInput';

const AVERAGE_CHARACTER_WIDTH = 9;

/** The width at which `label` fits in two lines without a broken word. */
function estimateLabelWidth(label: string): number {
  const lineLength = Math.max(label.length / 2, ...label.split(' ').map((word) => word.length));
  return lineLength * AVERAGE_CHARACTER_WIDTH * PixelRatio.getFontScale();
}

interface ItemProps {
  row: AnswerRow;
  item: ChecklistItem | null;
  onChange: (item: ChecklistItem | null) => void;
}

function RatingControls({ row, item, onChange }: ItemProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const styles = useStyles();

  function toggleRating(rating: Rating): void {
    haptics.play('selection');
    if (item?.rating !== rating) onChange({ ...(item ?? createChecklistItem(rating)), rating });
    // A second tap clears the rating, unless that would discard a note.
    else if (item.note === '') onChange(null);
  }

  const getLabels = (rating: Rating): { label: string; accessibilityLabel: string } => ({
    label: t(`terms.rating.${rating}`),
    accessibilityLabel: `${row.cardTitle}, ${row.label}: ${t(`terms.rating.${rating}`)}`,
  });
  return (
    <Row gap="xs" isWrapping style={styles.rating}>
      <CheckboxRow
        {...getLabels('ok')}
        hue="success"
        isChecked={item?.rating === 'ok'}
        onChange={() => toggleRating('ok')}
        style={styles.checkbox}
      />
      {(['defect', 'not_applicable'] as const).map((rating) => (
        <ChoiceChip
          key={rating}
          {...getLabels(rating)}
          role="checkbox"
          hue={RATING_APPEARANCES[rating].hue}
          isSelected={item?.rating === rating}
          onPress={() => toggleRating(rating)}
        />
      ))}
    </Row>
  );
}

function RatingTags({ item }: Pick<ItemProps, 'item'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.rating}>
      {item?.rating === 'defect' && <SeverityTag severity={item.severity} />}
      {item ? (
        <Tag {...RATING_APPEARANCES[item.rating]} label={t(`terms.rating.${item.rating}`)} />
      ) : (
        <Tag label={t('forms.notAnswered')} />
      )}
    </Row>
  );
}

export function ChecklistItemRow({ row }: { row: AnswerRow }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isReadOnly } = useFormController();
  const [value, saveValue] = useAnswer(row.key);
  const error = useVisibleError(row.field, row.key);
  const item = parseValue(checklistItemSchema, value);
  return (
    <Column style={styles.item}>
      <Row isWrapping style={styles.titleRow}>
        <AppText variant="input" style={[styles.label, { flexBasis: estimateLabelWidth(row.label) }]}>
          {row.label}
        </AppText>
        {isReadOnly ? (
          <RatingTags item={item} />
        ) : (
          <RatingControls row={row} item={item} onChange={saveValue} />
        )}
      </Row>
      <PreviousAnswers row={row} value={value} />
      {item?.rating === 'defect' ? (
        <AnswerPanel style={styles.defect}>
          {isReadOnly ? (
            <AppText variant="input">{item.note}</AppText>
          ) : (
            <>
              <TextField
                label={t('forms.checklist.note')}
                aria-label={`${row.cardTitle}, ${row.label}: ${t('forms.checklist.note')}`}
                isRequired
                multiline
                value={item.note}
                error={error}
                onChangeText={(note) => saveValue({ ...item, note })}
              />
              <SeverityInput
                itemLabel={`${row.cardTitle}, ${row.label}`}
                severity={item.severity}
                onChange={(severity) => saveValue({ ...item, severity })}
              />
            </>
          )}
          <FormPhotos valueKey={row.key} label={`${row.cardTitle}, ${row.label}`} />
        </AnswerPanel>
      ) : (
        <FieldError message={error} />
      )}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  item: { paddingVertical: spacing.xs, borderTopWidth: 1, borderTopColor: colors.divider },
  titleRow: { rowGap: 0 },
  // A label that does not fit beside the controls moves them to a second line.
  label: { flexGrow: 1, maxWidth: '100%', paddingVertical: 6 },
  rating: { marginLeft: 'auto', maxWidth: '100%' },
  checkbox: { gap: 6, paddingRight: spacing.xs },
  defect: { marginTop: spacing.xs, marginBottom: spacing.sm },
}));
