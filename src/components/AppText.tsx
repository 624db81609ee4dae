import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useTheme } from '@/theme';
import type { Hue } from '@/theme/colors';
import type { TextVariant } from '@/theme/textStyles';

export type ForegroundColor = Hue | 'text' | 'secondaryText' | 'onHue' | 'onHeader' | 'headerStart';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, textStyles } = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        textStyles[variant],
        { color: colors[color], textAlign: isCentered ? 'center' : 'auto' },
        style,
      ]}
    />
  );
}
