import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from 'react-native-paper';

import { useTheme } from '@/theme';
import { SIZES } from '@/theme/spacing';

const PERSON_HUES = ['primary', 'indigo', 'purple', 'success', 'warning', 'navy'] as const;

function getInitials(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? '');
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

export function InitialsTile({ name, size = SIZES.iconTile }: { name: string; size?: number }): ReactElement {
  const { colors, textStyles } = useTheme();
  const hue = PERSON_HUES[(name.length + name.charCodeAt(0)) % PERSON_HUES.length] ?? 'primary';
  return (
    <View aria-hidden>
      <Avatar.Text
        label={getInitials(name)}
        size={size}
        color={colors[hue]}
        style={{ backgroundColor: colors.tint[hue] }}
        labelStyle={{ fontFamily: textStyles.label.fontFamily, fontSize: size * 0.36 }}
        maxFontSizeMultiplier={1}
      />
    </View>
  );
}
