import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChoiceChip } from '@/components/ChoiceChip';
import { Column, Row } from '@/components/Layout';
import { createStylesHook } from '@/theme';

import { useFormController, useSnapshot } from './FormContext';

/** Overall progress, for the header. `accessory` ends its text line. */
export function FormProgressBar({ accessory }: { accessory?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const cards = useSnapshot(({ progress }) => progress);
  const answeredCount = cards.reduce((sum, card) => sum + card.answeredCount, 0);
  const totalCount = cards.reduce((sum, card) => sum + card.totalCount, 0);
  const label = t('forms.progress', { answeredCount, totalCount });
  return (
    <Column style={styles.progress}>
      <Row>
        <Column isFlexible>
          <AppText variant="caption" color="onHeader" maxFontSizeMultiplier={1.4}>
            {label}
          </AppText>
        </Column>
        {accessory}
      </Row>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={totalCount}
        aria-valuenow={answeredCount}
        style={styles.track}
      >
        <View
          style={[styles.fill, { width: `${totalCount === 0 ? 100 : (100 * answeredCount) / totalCount}%` }]}
        />
      </View>
    </Column>
  );
}

/** One chip per card, with its progress. A tap scrolls to the card. */
export function SectionChips(): ReactElement {
  const styles = useStyles();
  const { isReadOnly, scrollToRow } = useFormController();
  const cards = useSnapshot(({ progress }) => progress);
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {cards.map(({ key, title, answeredCount, totalCount }) => {
          const hasCount = !isReadOnly && totalCount > 0;
          return (
            <ChoiceChip
              key={key}
              role="button"
              hue="success"
              icon={hasCount && answeredCount === totalCount ? 'checkmark-circle' : undefined}
              label={hasCount ? `${title} ${answeredCount}/${totalCount}` : title}
              onPress={() => scrollToRow(key)}
            />
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  progress: { gap: 6, paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: `${colors.onHeader}40`,
  },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.onHeader },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 6 },
}));
