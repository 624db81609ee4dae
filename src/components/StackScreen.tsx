import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, useTheme } from '@/theme';

import { AppText } from './AppText';
import { HeaderSurface } from './HeaderSurface';
import { Column, Row } from './Layout';
import { OverlappingBody } from './OverlappingBody';
import { RoundIconButton } from './RoundIconButton';

interface StackScreenProps {
  title: string;
  subtitle?: string;
  /** Buttons at the end of the title row, with `variant="header"`. */
  headerActions?: ReactNode;
  /** Content of the header below the title row. */
  headerContent?: ReactNode;
  /** Lets the first card of a `ScrollBody` or `CardList` overlap the header. */
  hasOverlap?: boolean;
  /** Buttons pinned to the bottom, each with `isFlexible`. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen opened by a link has no screen behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function StackScreen({
  title,
  subtitle,
  headerActions,
  headerContent,
  hasOverlap = false,
  footer,
  children,
}: StackScreenProps): ReactElement {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <HeaderSurface style={[styles.header, hasOverlap && styles.overlappedHeader]}>
        <Row>
          <RoundIconButton icon="arrow-back" variant="header" label={t('common.back')} onPress={goBack} />
          <Column isFlexible>
            <AppText
              role="heading"
              variant="compactTitle"
              color="onHeader"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </AppText>
            {subtitle ? (
              <AppText color="onHeader" numberOfLines={1} maxFontSizeMultiplier={1.4}>
                {subtitle}
              </AppText>
            ) : null}
          </Column>
          {headerActions}
        </Row>
        {headerContent}
      </HeaderSurface>
      {hasOverlap ? <OverlappingBody>{children}</OverlappingBody> : <Column isFlexible>{children}</Column>}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
          {/* Yoga wraps a row by percentages of its parent's inner width, so the row itself has no padding. */}
          <Row isWrapping>{footer}</Row>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, shadows, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
  overlappedHeader: { paddingBottom: spacing.lg + sizes.headerOverlap },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.bottomBar,
  },
}));
