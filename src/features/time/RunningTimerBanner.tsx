import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme';

import { RunningTimerRow } from './RunningTimerRow';
import { useTimer } from './useTimer';

export function RunningTimerBanner(): ReactElement | null {
  const styles = useStyles();
  const { timer, requestStop, endDialog } = useTimer();
  if (!timer) return null;
  return (
    <View style={styles.banner}>
      <RunningTimerRow timer={timer} onStop={requestStop} />
      {endDialog}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isDark, radius, shadows, spacing }) => ({
  banner: {
    marginHorizontal: spacing.sm,
    marginBottom: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: isDark ? colors.headerStart : colors.headerEnd,
    boxShadow: shadows.raised,
  },
}));
