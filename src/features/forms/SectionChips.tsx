import { use, useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ChoiceChip } from '@/components/ChoiceChip';
import { SPACING } from '@/theme/spacing';

import { findCurrentCardKey } from './findCurrentCardKey';
import { useFormController, useSnapshot } from './FormContext';
import { VisibleIndexesContext } from './formListContexts';
import type { CardProgress } from './formProgress';

/** Leaves the end of the previous chip visible before the current one. */
const CURRENT_CHIP_OFFSET = 56;

interface SectionChipProps {
  card: CardProgress;
  isCurrent: boolean;
  onChoose: (cardKey: string) => void;
}

function SectionChip({ card, isCurrent, onChoose }: SectionChipProps): ReactElement {
  const { key, title, answeredCount, totalCount } = card;
  const hasCount = !useFormController().isReadOnly && totalCount > 0;
  const isComplete = hasCount && answeredCount === totalCount;
  return (
    <ChoiceChip
      role="button"
      hue={isComplete ? 'success' : 'primary'}
      icon={isComplete ? 'checkmark-circle' : undefined}
      label={hasCount ? `${title} ${answeredCount}/${totalCount}` : title}
      isSelected={isCurrent}
      onPress={() => onChoose(key)}
    />
  );
}

/** One chip per card, with its progress. A tap scrolls to the card, and the chips follow the card in view. */
export function SectionChips(): ReactElement {
  const isMotionReduced = useReducedMotion();
  const { scrollToRow } = useFormController();
  const visibleIndexes = use(VisibleIndexesContext);
  const [chosenKey, setChosenKey] = useState<string | null>(null);
  const cards = useSnapshot(({ progress }) => progress);
  const currentKey = useSnapshot((snapshot) => findCurrentCardKey(snapshot, visibleIndexes, chosenKey));
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const currentChipRef = useRef<View>(null);

  // A change of `cards` can move or widen the current chip.
  useEffect(() => {
    if (!contentRef.current) return;
    currentChipRef.current?.measureLayout(contentRef.current, (left) =>
      scrollRef.current?.scrollTo({ x: Math.max(0, left - CURRENT_CHIP_OFFSET), animated: !isMotionReduced }),
    );
  }, [currentKey, cards, isMotionReduced]);

  function chooseCard(cardKey: string): void {
    setChosenKey(cardKey);
    scrollToRow(cardKey);
  }

  if (cards.length < 2) return <View style={styles.spacer} />;
  return (
    <View>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {cards.map((card) => (
            <View
              key={card.key}
              ref={card.key === currentKey ? currentChipRef : undefined}
              collapsable={false}
            >
              <SectionChip card={card} isCurrent={card.key === currentKey} onChoose={chooseCard} />
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  spacer: { height: SPACING.md },
  content: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: 6 },
});
