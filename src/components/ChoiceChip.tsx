import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import type { PressAction } from '@/hooks/usePressAction';
import { createStylesHook, useTheme } from '@/theme';
import type { IconName } from '@/theme/appearances';
import type { Hue } from '@/theme/colors';
import { MAX_CHROME_FONT_SCALE } from '@/theme/textStyles';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChoiceChipProps {
  label: string;
  onPress: PressAction;
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  hue?: Hue;
  icon?: IconName;
  accessibilityLabel?: string;
}

export function ChoiceChip({
  label,
  onPress,
  role = 'radio',
  isSelected = false,
  hue = 'primary',
  icon,
  accessibilityLabel = label,
}: ChoiceChipProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      aria-selected={role === 'button' ? isSelected : undefined}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && { backgroundColor: colors[hue], borderColor: colors[hue] }]}>
        {icon && <Icon name={icon} size={16} color={isSelected ? 'onHue' : hue} />}
        <AppText
          variant="label"
          color={isSelected ? 'onHue' : 'text'}
          maxFontSizeMultiplier={role === 'button' ? MAX_CHROME_FONT_SCALE : undefined}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

export function ChipGroup(viewProps: ViewProps): ReactElement {
  return <View {...viewProps} style={useStyles().group} />;
}

const useStyles = createStylesHook(({ colors, radius, sizes, spacing }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
  },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: `${colors.inputBorder}80`,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
}));
