import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, type ForegroundColor } from '@/components/AppText';
import { formatStopwatch } from '@/i18n/formatDuration';
import { useServices } from '@/services/ServicesContext';
import { MAX_CHROME_FONT_SCALE } from '@/theme/textStyles';

const TICK_INTERVAL_MS = 1000;

/** The time since `start`, updated every second while its screen has the focus. */
export function ElapsedTime({ start, color }: { start: number; color: ForegroundColor }): ReactElement {
  const { clock } = useServices();
  const [elapsedMs, setElapsedMs] = useState(() => clock.getTime() - start);
  useFocusEffect(
    useCallback(() => {
      const updateElapsedTime = (): void => setElapsedMs(clock.getTime() - start);
      updateElapsedTime();
      const interval = setInterval(updateElapsedTime, TICK_INTERVAL_MS);
      return () => clearInterval(interval);
    }, [clock, start]),
  );
  return (
    <AppText
      role="timer"
      variant="section"
      color={color}
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      style={styles.digits}
    >
      {formatStopwatch(elapsedMs)}
    </AppText>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
