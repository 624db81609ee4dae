import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/theme';

import { PillButton, type ButtonAction } from './PillButton';

export interface FloatingActionProps extends ButtonAction {
  /** On a tab, the tab bar already covers the bottom inset. */
  isAboveTabBar?: boolean;
}

export function FloatingAction({ isAboveTabBar = false, ...action }: FloatingActionProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <PillButton
      icon="add"
      {...action}
      style={[styles.button, !isAboveTabBar && { marginBottom: insets.bottom }]}
    />
  );
}

const useStyles = createStylesHook(({ shadows, spacing }) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    paddingRight: spacing.xl,
    boxShadow: shadows.raised,
  },
}));
