import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme';
import { SIZES } from '@/theme/spacing';

import { AppText } from './AppText';

const PERSON_HUES = ['primary', 'indigo', 'purple', 'success', 'warning', 'navy'] as const;

function getInitials(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? '');
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

export function InitialsTile({ name, size = SIZES.iconTile }: { name: string; size?: number }): ReactElement {
  const { colors } = useTheme();
  const hue = PERSON_HUES[(name.length + name.charCodeAt(0)) % PERSON_HUES.length] ?? 'primary';
  const circleStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: colors.tint[hue],
  };
  return (
    <View aria-hidden style={[styles.circle, circleStyle]}>
      <AppText
        variant="label"
        color={hue}
        maxFontSizeMultiplier={1}
        style={{ fontSize: size * 0.36, lineHeight: size / 2 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ circle: { alignItems: 'center', justifyContent: 'center' } });
