import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { createStylesHook, useTheme } from '@/theme';

const ROOFLINE_PATH =
  'M0 72V52l20-14 20 14v-8h26v12h10V34l24-18 10 7.500V16h7v13l7 5v24h16V40h34v-8h14v20l22-16 22 16V26h8v-8h22v8h8v30h12V36l26-20 26 20v14h12V30h24v12l20-12v42z';

/** The blue to navy background of every header, with round bottom corners and a roofline. */
export function HeaderSurface({ style, children }: ViewProps): ReactElement {
  const { colors, spacing } = useTheme();
  const styles = useStyles();
  const gradientId = useId();
  return (
    <View style={[styles.surface, { paddingTop: useSafeAreaInsets().top + spacing.sm }, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0.1" stopColor={colors.headerStart} />
              <Stop offset="1" stopColor={colors.headerEnd} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
        <Svg
          width="100%"
          height={72}
          viewBox="0 0 390 72"
          preserveAspectRatio="xMidYMax slice"
          style={styles.roofline}
        >
          <Path d={ROOFLINE_PATH} fill={colors.onHeader} opacity={0.06} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius }) => ({
  surface: {
    overflow: 'hidden',
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    backgroundColor: colors.headerStart,
  },
  roofline: { position: 'absolute', bottom: 0 },
}));
