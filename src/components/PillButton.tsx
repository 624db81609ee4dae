import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { PressAction } from '@/hooks/usePressAction';
import { createStylesHook, useTheme } from '@/theme';
import type { IconName } from '@/theme/appearances';
import type { Hue } from '@/theme/colors';
import { MAX_CHROME_FONT_SCALE } from '@/theme/textStyles';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ButtonAction {
  label: string;
  icon?: IconName;
  /** While an async handler runs, the button shows a spinner. */
  onPress: PressAction;
}

interface PillButtonProps extends ButtonAction {
  variant?: 'filled' | 'tinted' | 'outlined' | 'text';
  hue?: Hue;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shares the width of its row equally with its siblings, and wraps if the labels do not fit. */
  isFlexible?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function PillButton({
  label,
  icon,
  onPress,
  variant = 'filled',
  hue = 'primary',
  isCompact = false,
  isDisabled = false,
  isFlexible = false,
  accessibilityLabel = label,
  style,
}: PillButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const foreground = variant === 'filled' ? 'onHue' : hue;
  const iconSize = isCompact ? 18 : 20;
  const variantStyles = {
    filled: { backgroundColor: colors[hue] },
    tinted: { backgroundColor: colors.tint[hue] },
    outlined: { borderColor: colors[hue] },
    text: null,
  };
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        variantStyles[variant],
        style,
      ]}
    >
      {(isRunning) => (
        <>
          {isRunning && (
            <ActivityIndicator
              size={iconSize}
              color={colors[foreground]}
              style={!icon && StyleSheet.absoluteFill}
            />
          )}
          {!isRunning && icon && <Icon name={icon} size={iconSize} color={foreground} />}
          <AppText
            variant={isCompact ? 'label' : 'rowTitle'}
            color={foreground}
            isCentered
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={[styles.label, isRunning && !icon && styles.coveredLabel]}
          >
            {label}
          </AppText>
        </>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ radius, sizes, spacing }) => ({
  button: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, gap: 6 },
  flexible: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
  label: { flexShrink: 1 },
  // The label keeps its width under the spinner, so that a row of buttons does not wrap.
  coveredLabel: { opacity: 0 },
}));
