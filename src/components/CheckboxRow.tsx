import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import BouncyCheckbox from 'react-native-bouncy-checkbox';
import { useReducedMotion } from 'react-native-reanimated';

import { createStylesHook, useTheme } from '@/theme';
import type { Hue } from '@/theme/colors';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface CheckboxRowProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  hue?: Hue;
  /** Puts the box at the end, in line with those of the rows below. */
  isTrailing?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function CheckboxRow({
  label,
  isChecked,
  onChange,
  hue = 'primary',
  isTrailing = false,
  accessibilityLabel = label,
  style,
}: CheckboxRowProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <BouncyCheckbox
      role="checkbox"
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      useBuiltInState={false}
      isChecked={isChecked}
      onPress={() => onChange(!isChecked)}
      size={26}
      bounceEffectIn={useReducedMotion() ? 1 : 0.85}
      fillColor={colors[hue]}
      iconStyle={styles.corners}
      innerIconStyle={[
        styles.corners,
        styles.box,
        { borderColor: isChecked ? colors[hue] : colors.inputBorder },
      ]}
      iconComponent={isChecked ? <Icon isFixedSize name="checkmark" size={18} color="onHue" /> : undefined}
      textComponent={
        <AppText variant="input" style={styles.label}>
          {label}
        </AppText>
      }
      style={[styles.row, isTrailing && styles.trailing, style]}
    />
  );
}

const useStyles = createStylesHook(({ sizes, spacing }) => ({
  row: { minHeight: sizes.touchTarget, gap: spacing.md },
  trailing: { flexDirection: 'row-reverse', justifyContent: 'space-between', paddingRight: spacing.md },
  corners: { borderRadius: spacing.sm },
  box: { borderWidth: 1.5 },
  label: { flexShrink: 1 },
}));
