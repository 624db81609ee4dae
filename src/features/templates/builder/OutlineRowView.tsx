import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FieldError } from '@/components/FieldFrame';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { PillButton } from '@/components/PillButton';
import { RoundIconButton } from '@/components/RoundIconButton';
import { Tag } from '@/components/Tag';
import { Touchable } from '@/components/Touchable';
import type { Condition } from '@/domain/templates/conditions';
import { moveField, moveSection, type Direction } from '@/domain/templates/editSchema';
import { useFormatters } from '@/hooks/useFormatters';
import { formatScalar } from '@/i18n/formatAnswer';
import { createStylesHook } from '@/theme';

import { FIELD_TYPE_APPEARANCES } from '../fieldTypeOptions';
import { formatTemplateError } from '../templateTexts';
import type { TemplateEditor } from '../useTemplateEditor';
import type { FieldRow, OutlineRow, SectionRow } from './outlineRows';

interface RowProps<RowType extends OutlineRow> {
  row: RowType;
  editor: TemplateEditor;
  isReordering: boolean;
  onOpenSheet: () => void;
}

function RowButtons({
  row,
  editor,
  isReordering,
  onOpenSheet,
}: RowProps<SectionRow | FieldRow>): ReactElement {
  const { t } = useTranslation();
  const name = row.type === 'field' ? row.field.label : row.section.title;
  if (!isReordering) {
    return (
      <RoundIconButton
        icon="ellipsis-vertical"
        variant="plain"
        hue="neutral"
        label={t(`templates.${row.type}.actions`, { name })}
        onPress={onOpenSheet}
      />
    );
  }

  function moveRow(direction: Direction): void {
    editor.updateSchema((schema) =>
      row.type === 'field'
        ? moveField(schema, row.field, direction)
        : moveSection(schema, row.section, direction),
    );
  }

  const variant = row.type === 'field' ? 'tinted' : 'filled';
  return (
    <>
      <RoundIconButton
        icon="arrow-up"
        variant={variant}
        label={t(`templates.${row.type}.moveUp`, { name })}
        isDisabled={!row.canMoveUp}
        onPress={() => moveRow(-1)}
      />
      <RoundIconButton
        icon="arrow-down"
        variant={variant}
        label={t(`templates.${row.type}.moveDown`, { name })}
        isDisabled={!row.canMoveDown}
        onPress={() => moveRow(1)}
      />
    </>
  );
}

function SectionRowView(rowProps: RowProps<SectionRow>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { key, title, description, isRepeatable, isSharedByRound } = rowProps.row.section;
  return (
    <View style={[styles.row, styles.sectionRow]}>
      <Touchable
        aria-label={t('templates.section.editNamed', { name: title })}
        onPress={() => rowProps.editor.openScreen('section', { sectionKey: key })}
        style={styles.target}
      >
        <Column isFlexible gap="xs">
          <Row isWrapping style={styles.titleRow}>
            <AppText variant="cardTitle" style={styles.title}>
              {title}
            </AppText>
            {isRepeatable && <Tag icon="repeat" hue="indigo" label={t('templates.section.repeatable')} />}
            {isSharedByRound && <Tag icon="map-outline" hue="navy" label={t('templates.section.shared')} />}
          </Row>
          {description ? (
            <AppText color="secondaryText" numberOfLines={2}>
              {description}
            </AppText>
          ) : null}
        </Column>
      </Touchable>
      <RowButtons {...rowProps} />
    </View>
  );
}

function ConditionText({ label, equals }: { label: string; equals: Condition['equals'] }): ReactElement {
  const { t } = useTranslation();
  const answer = formatScalar(t, useFormatters(), equals);
  return (
    <AppText variant="caption" color="indigo">
      {t('templates.condition.summary', { label, answer })}
    </AppText>
  );
}

function FieldRowView(rowProps: RowProps<FieldRow>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { section, field, controllingLabel, errorCode } = rowProps.row;
  const typeName = t(`templates.types.${field.type}`);
  return (
    <View style={[styles.row, styles.dividedRow]}>
      <Touchable
        onPress={() => rowProps.editor.openScreen('field', { sectionKey: section.key, fieldKey: field.key })}
        style={styles.target}
      >
        {!rowProps.isReordering && <IconTile {...FIELD_TYPE_APPEARANCES[field.type]} size={40} />}
        <Column isFlexible>
          <AppText variant="label">{field.label}</AppText>
          <AppText color="secondaryText">
            {field.required ? `${typeName} · ${t('templates.field.required')}` : typeName}
          </AppText>
          {field.showIf && controllingLabel ? (
            <ConditionText label={controllingLabel} equals={field.showIf.equals} />
          ) : null}
          <FieldError message={errorCode && formatTemplateError(t, errorCode)} />
        </Column>
      </Touchable>
      <RowButtons {...rowProps} />
    </View>
  );
}

/** A section's card is drawn by its rows: the first has its top corners and the last its bottom corners. */
export function OutlineRowView({ row, ...rowProps }: RowProps<OutlineRow>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  switch (row.type) {
    case 'section':
      return <SectionRowView {...rowProps} row={row} />;
    case 'field':
      return <FieldRowView {...rowProps} row={row} />;
    case 'sectionFooter':
      return (
        <View style={[styles.row, styles.dividedRow, styles.footerRow]}>
          <PillButton
            isCompact
            isFlexible
            variant="text"
            icon="add"
            label={t('templates.field.add')}
            accessibilityLabel={t('templates.field.addTo', { name: row.section.title })}
            onPress={rowProps.onOpenSheet}
          />
        </View>
      );
  }
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.card,
  },
  sectionRow: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.divider },
  footerRow: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
  titleRow: { rowGap: 0 },
  title: { flexShrink: 1 },
}));
