import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { createStylesHook } from '@/theme';

import { DefectCheckHeader, DefectCheckRow } from '../../defects/DefectCheckRow';
import type { FormRow } from '../formRows';
import { CardHeader } from './CardHeader';
import { ChecklistItemRow } from './ChecklistItemRow';
import { DefectRowEditor, DefectListFooter } from './DefectRowEditor';
import { FieldRow } from './FieldRow';
import { MarkRestButton } from './MarkRestButton';
import { RepeatableFooter, RepeatableHeader } from './RepeatableSection';

/** A card is drawn by its rows: the header has its top corners and the footer its bottom corners. */
function UnmemoizedRowView({ row }: { row: FormRow }): ReactElement {
  const styles = useStyles();
  switch (row.type) {
    case 'cardHeader':
      return (
        <View style={[styles.cardPart, styles.cardTop]}>
          <CardHeader cardKey={row.key} title={row.cardTitle} section={row.section} />
        </View>
      );
    case 'defectCheckHeader':
      return (
        <View style={[styles.cardPart, styles.cardTop]}>
          <DefectCheckHeader />
        </View>
      );
    case 'defectCheck':
      return (
        <View style={styles.cardPart}>
          <DefectCheckRow valueKey={row.key} />
        </View>
      );
    case 'field':
      return (
        <View style={[styles.cardPart, styles.field]}>
          <FieldRow row={row} />
        </View>
      );
    case 'checklistItem':
      return (
        <View style={styles.cardPart}>
          <ChecklistItemRow row={row} />
        </View>
      );
    case 'defect':
      return (
        <View style={[styles.cardPart, styles.defect]}>
          <DefectRowEditor row={row} />
        </View>
      );
    case 'listFooter':
      return (
        <View style={[styles.cardPart, styles.listFooter]}>
          {row.field.type === 'checklist' ? (
            <MarkRestButton
              field={row.field}
              valueKey={row.valueKey}
              cardTitle={row.cardTitle}
              position="footer"
            />
          ) : (
            <DefectListFooter valueKey={row.valueKey} itemCount={row.itemCount} />
          )}
        </View>
      );
    case 'cardFooter':
      return <View style={[styles.cardPart, styles.cardBottom]} />;
    case 'repeatableHeader':
      return <RepeatableHeader section={row.section} instanceCount={row.instanceCount} />;
    case 'repeatableFooter':
      return <RepeatableFooter section={row.section} instanceCount={row.instanceCount} />;
  }
}

export const FormRowView = memo(UnmemoizedRowView, (previous, next) => shallowEqual(previous.row, next.row));

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  // The shadow fills the hairline gap that rounding can leave between two rows.
  cardPart: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
    boxShadow: `0 1px 0 ${colors.card}`,
  },
  cardTop: { paddingTop: spacing.sm, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  field: { paddingVertical: spacing.sm + 2 },
  defect: { paddingBottom: spacing.md },
  listFooter: { paddingBottom: spacing.sm },
  cardBottom: {
    height: radius.card,
    marginBottom: spacing.md,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
