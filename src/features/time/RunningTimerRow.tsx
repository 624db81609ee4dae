import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { RoundIconButton } from '@/components/RoundIconButton';
import { Touchable } from '@/components/Touchable';
import type { TimeEntry } from '@/domain/entities/timeEntry';
import { SPACING } from '@/theme/spacing';
import { MAX_CHROME_FONT_SCALE } from '@/theme/textStyles';

import { ElapsedTime } from './ElapsedTime';
import { useEntryTitle, useProcessLabel } from './processLabels';

/** A running timer with its Stop button, for a background in the header's colors. */
export function RunningTimerRow({ timer, onStop }: { timer: TimeEntry; onStop: () => void }): ReactElement {
  const { t } = useTranslation();
  const { processId, start } = timer;
  const processLabel = useProcessLabel(processId);
  const title = useEntryTitle(processId, processLabel);
  return (
    <Row style={styles.row}>
      <Touchable
        aria-label={t('time.timer.runningFor', { title })}
        onPress={() => router.navigate(processId && processLabel ? `/processes/${processId}` : '/time')}
        style={styles.target}
      >
        <Icon name="stopwatch-outline" size={24} color="onHeader" />
        <Column isFlexible>
          <ElapsedTime start={start} color="onHeader" />
          <AppText
            variant="caption"
            color="onHeader"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {processLabel ? `${title} · ${processLabel.templateTitle}` : title}
          </AppText>
        </Column>
      </Touchable>
      <RoundIconButton icon="stop" variant="header" label={t('time.timer.stop')} onPress={onStop} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: SPACING.sm },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
});
