import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PressAction } from '@/hooks/usePressAction';
import { createStylesHook, useTheme } from '@/theme';
import type { IconName } from '@/theme/appearances';
import type { Hue } from '@/theme/colors';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface RoundIconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: PressAction;
  variant?: 'tinted' | 'filled' | 'plain' | 'header';
  hue?: Hue;
  isDisabled?: boolean;
}

export function RoundIconButton({
  icon,
  label,
  onPress,
  variant = 'tinted',
  hue = 'primary',
  isDisabled = false,
}: RoundIconButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const variantColors = {
    tinted: { backgroundColor: colors.tint[hue], foreground: hue },
    filled: { backgroundColor: colors[hue], foreground: 'onHue' },
    plain: { backgroundColor: 'transparent', foreground: hue },
    header: { backgroundColor: colors.onHeader, foreground: 'headerStart' },
  } as const;
  const { backgroundColor, foreground } = variantColors[variant];
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.target}>
      <View style={[styles.circle, { backgroundColor }]}>
        <Icon isFixedSize name={icon} color={foreground} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ radius, sizes, spacing }) => ({
  target: { width: sizes.touchTarget, height: sizes.touchTarget, padding: spacing.xs },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
}));
