import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Layout';
import { RoundIconButton } from '@/components/RoundIconButton';
import { DARK_THEME, ThemeContext } from '@/theme';
import { SPACING } from '@/theme/spacing';
import { MAX_CHROME_FONT_SCALE } from '@/theme/textStyles';

interface DarkScreenProps {
  title: string;
  subtitle?: string;
  headerAction?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** The frame of the camera, the photo editor and the viewer. It is dark in both themes. */
export function DarkScreen({
  title,
  subtitle,
  headerAction,
  onClose,
  children,
}: DarkScreenProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <ThemeContext value={DARK_THEME}>
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Row style={styles.header}>
          <RoundIconButton icon="close" hue="neutral" label={t('common.close')} onPress={onClose} />
          <Column isFlexible>
            <AppText
              role="heading"
              variant="rowTitle"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
              {title}
            </AppText>
            {subtitle ? (
              <AppText
                variant="caption"
                color="secondaryText"
                accessibilityLiveRegion="polite"
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              >
                {subtitle}
              </AppText>
            ) : null}
          </Column>
          {headerAction}
        </Row>
        {children}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_THEME.colors.page },
  header: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
