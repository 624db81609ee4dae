import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Layout';
import { RoundIconButton } from '@/components/RoundIconButton';
import { goBack } from '@/components/StackScreen';
import { BRAND_MARK_PATH } from '@/domain/brandMark';
import { createStylesHook, useTheme } from '@/theme';

import { ILLUSTRATION_SIZE, StreetIllustration } from './StreetIllustration';

export function SignInHeader({ hasBackButton }: { hasBackButton: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <StreetIllustration />
      </View>
      <Row style={styles.titleRow}>
        {hasBackButton ? (
          <RoundIconButton icon="arrow-back" variant="header" label={t('common.back')} onPress={goBack} />
        ) : (
          <Svg width={30} height={30} viewBox="0 0 100 100">
            <Path d={BRAND_MARK_PATH} fill={colors.onHeader} fillRule="evenodd" />
          </Svg>
        )}
        <AppText
          variant={hasBackButton ? 'compactTitle' : 'screenTitle'}
          color="onHeader"
          maxFontSizeMultiplier={1}
        >
          Keyround
        </AppText>
      </Row>
    </View>
  );
}

const useStyles = createStylesHook(({ radius, sizes, spacing }) => ({
  header: {
    aspectRatio: ILLUSTRATION_SIZE.width / ILLUSTRATION_SIZE.height,
    overflow: 'hidden',
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
  titleRow: { minHeight: sizes.touchTarget, marginTop: spacing.sm, marginHorizontal: spacing.lg },
}));
