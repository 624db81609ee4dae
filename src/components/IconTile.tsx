import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme';
import type { Appearance } from '@/theme/appearances';
import { SIZES } from '@/theme/spacing';

import { Icon } from './Icon';

interface IconTileProps extends Appearance {
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, hue, size = SIZES.iconTile, isRound = false }: IconTileProps): ReactElement {
  const { colors, radius } = useTheme();
  const shape = { width: size, height: size, borderRadius: isRound ? radius.pill : radius.tile };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors.tint[hue] }]}>
      <Icon isFixedSize name={icon} size={size / 2} color={hue} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
