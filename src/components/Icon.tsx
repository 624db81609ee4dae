import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useTheme } from '@/theme';
import type { IconName } from '@/theme/appearances';
import { MAX_CHROME_FONT_SCALE } from '@/theme/textStyles';

import type { ForegroundColor } from './AppText';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
  /** For an icon in a shape of fixed size. Otherwise it grows with the text beside it. */
  isFixedSize?: boolean;
}

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export function Icon({
  name,
  size = 20,
  color = 'secondaryText',
  isFixedSize = false,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Ionicons
      name={name}
      size={size}
      color={colors[color]}
      allowFontScaling={!isFixedSize}
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      aria-hidden
    />
  );
}
