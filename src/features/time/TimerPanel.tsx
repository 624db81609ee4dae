import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Layout';
import { OptionSheet, type Option } from '@/components/OptionSheet';
import { PillButton } from '@/components/PillButton';
import { summarizeDay } from '@/domain/time/periods';
import { useAppSelector } from '@/hooks/useStore';
import { formatDuration } from '@/i18n/formatDuration';
import { createStylesHook } from '@/theme';
import { MAX_CHROME_FONT_SCALE } from '@/theme/textStyles';

import { useProcessOptions } from './processLabels';
import { RunningTimerRow } from './RunningTimerRow';
import { GENERAL_WORK_APPEARANCE } from './TimeEntryRow';
import { selectFinishedEntries } from './timeSelectors';
import { useTimer } from './useTimer';

const GENERAL_WORK_ID = 'general-work';

interface ProcessSheetProps {
  today: string;
  onSelect: (processId: string | null) => void;
  onClose: () => void;
}

function ProcessSheet({ today, onSelect, onClose }: ProcessSheetProps): ReactElement {
  const { t } = useTranslation();
  const processOptions = useProcessOptions('open', today);
  const generalOption: Option = {
    id: GENERAL_WORK_ID,
    label: t('time.generalWork'),
    detail: t('time.timer.withoutProcess'),
    tile: GENERAL_WORK_APPEARANCE,
  };
  return (
    <OptionSheet
      title={t('time.timer.chooseProcess')}
      options={[generalOption, ...processOptions]}
      selectedIds={[]}
      onChange={([id = GENERAL_WORK_ID]) => onSelect(id === GENERAL_WORK_ID ? null : id)}
      onClose={onClose}
    />
  );
}

/** The header content of the Time tab: the running timer, or today's total and the Start button. */
export function TimerPanel({ today }: { today: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { timer, requestStart, requestStop, endDialog } = useTimer();
  const entries = useAppSelector(selectFinishedEntries);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.panel}>
      {timer ? (
        <RunningTimerRow timer={timer} onStop={requestStop} />
      ) : (
        <Row style={styles.idleRow}>
          <Column isFlexible accessible>
            <AppText variant="section" color="onHeader" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
              {formatDuration(summarizeDay(entries, today).totalMinutes)}
            </AppText>
            <AppText variant="caption" color="onHeader" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
              {t('tasks.today')}
            </AppText>
          </Column>
          <PillButton
            isCompact
            variant="tinted"
            icon="play"
            label={t('time.timer.start')}
            onPress={() => setIsSheetOpen(true)}
            style={styles.startButton}
          />
        </Row>
      )}
      {isSheetOpen && (
        <ProcessSheet today={today} onSelect={requestStart} onClose={() => setIsSheetOpen(false)} />
      )}
      {endDialog}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  panel: { borderRadius: radius.card, backgroundColor: colors.headerControl },
  idleRow: { paddingVertical: 6, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  startButton: { maxWidth: '62%' },
}));
