import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ChoiceChip } from '@/components/ChoiceChip';
import { HeaderProgress } from '@/components/HeaderProgress';
import { createStylesHook } from '@/theme';

import { useFormController, useSnapshot } from './FormContext';

/** Overall progress, for the header. `accessory` ends its text line. */
export function FormProgressBar({ accessory }: { accessory?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const cards = useSnapshot(({ progress }) => progress);
  const answeredCount = cards.reduce((sum, card) => sum + card.answeredCount, 0);
  const totalCount = cards.reduce((sum, card) => sum + card.totalCount, 0);
  const label = t('forms.progress', { answeredCount, totalCount });
  return <HeaderProgress label={label} value={answeredCount} maxValue={totalCount} accessory={accessory} />;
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

const useStyles = createStylesHook(({ spacing }) => ({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 6 },
}));
