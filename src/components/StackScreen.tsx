import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '@/theme';
import { MAX_CHROME_FONT_SCALE } from '@/theme/textStyles';

import { AppText } from './AppText';
import { bindUnitNumber } from './bindUnitNumber';
import { HeaderSurface } from './HeaderSurface';
import { FooterHeightContext } from './KeyboardScrollView';
import { Column, Row } from './Layout';
import { OverlappingBody } from './OverlappingBody';
import { PinnedFooter } from './PinnedFooter';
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
  const styles = useStyles();
  const [footerHeight, setFooterHeight] = useState(0);
  // A long compound, such as "Wohnungsübergabe", shrinks instead of breaking within the word.
  const isTitleOneWord = !title.includes(' ');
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
              numberOfLines={isTitleOneWord ? 1 : 2}
              adjustsFontSizeToFit={isTitleOneWord}
              minimumFontScale={0.7}
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
              {bindUnitNumber(title)}
            </AppText>
            {subtitle ? (
              <AppText
                color="onHeader"
                numberOfLines={1}
                ellipsizeMode="middle"
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              >
                {subtitle}
              </AppText>
            ) : null}
          </Column>
          {headerActions}
        </Row>
        {headerContent}
      </HeaderSurface>
      <FooterHeightContext value={footer ? footerHeight : 0}>
        {hasOverlap ? <OverlappingBody>{children}</OverlappingBody> : <Column isFlexible>{children}</Column>}
      </FooterHeightContext>
      {footer ? <PinnedFooter onHeightChange={setFooterHeight}>{footer}</PinnedFooter> : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
  overlappedHeader: { paddingBottom: spacing.lg + sizes.headerOverlap },
}));
