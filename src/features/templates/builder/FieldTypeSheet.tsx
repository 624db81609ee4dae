import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { FIELD_TYPES, type FieldType } from '@/domain/forms/schema';
import { SIZES, SPACING } from '@/theme/spacing';

import { FIELD_TYPE_APPEARANCES } from '../fieldTypeOptions';

/** Below this window width per font scale, the longest type name does not fit in a third of the sheet. */
const MIN_THREE_COLUMN_WIDTH = 300;

interface FieldTypeSheetProps {
  onSelect: (type: FieldType) => void;
  onClose: () => void;
}

export function FieldTypeSheet({ onSelect, onClose }: FieldTypeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = width / fontScale >= MIN_THREE_COLUMN_WIDTH ? '33.3%' : '50%';
  function selectType(type: FieldType): void {
    onClose();
    onSelect(type);
  }
  return (
    <Sheet title={t('templates.field.add')} onClose={onClose}>
      <View style={styles.grid}>
        {FIELD_TYPES.map((type) => (
          <Touchable
            key={type}
            aria-label={t(`templates.types.${type}`)}
            accessibilityHint={t(`templates.typeHints.${type}`)}
            onPress={() => selectType(type)}
            style={[styles.cell, { width: cellWidth }]}
          >
            <IconTile {...FIELD_TYPE_APPEARANCES[type]} size={SIZES.input} />
            <AppText variant="caption" isCentered>
              {t(`templates.types.${type}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
});
