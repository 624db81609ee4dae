import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme';
import { MAX_CHROME_FONT_SCALE } from '@/theme/textStyles';

import { AppText } from './AppText';
import { Column, Row } from './Layout';

interface HeaderProgressProps {
  label: string;
  value: number;
  maxValue: number;
  /** Ends the line of the label. */
  accessory?: ReactNode;
}

/** A progress bar for the `headerContent` of a screen. */
export function HeaderProgress({ label, value, maxValue, accessory }: HeaderProgressProps): ReactElement {
  const styles = useStyles();
  return (
    <Column style={styles.progress}>
      <Row>
        <Column isFlexible>
          <AppText variant="caption" color="onHeader" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
            {label}
          </AppText>
        </Column>
        {accessory}
      </Row>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={maxValue}
        aria-valuenow={value}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${maxValue === 0 ? 100 : (100 * value) / maxValue}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  progress: { gap: 6, paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: `${colors.onHeader}40`,
  },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.onHeader },
}));
