import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import type { ButtonAction } from '@/components/PillButton';
import { Touchable } from '@/components/Touchable';
import { createStylesHook } from '@/theme';
import { MAX_CHROME_FONT_SCALE } from '@/theme/textStyles';

interface AddTileProps extends Required<ButtonAction> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

/** The dashed tile that opens the camera or the signature pad. */
export function AddTile({ icon, label, accessibilityLabel, onPress, style }: AddTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={[styles.tile, style]}>
      <Icon isFixedSize name={icon} size={26} color="primary" />
      <AppText variant="caption" color="primary" isCentered maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  tile: {
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.tile,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.tint.primary,
  },
}));
