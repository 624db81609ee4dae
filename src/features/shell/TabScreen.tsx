import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { HeaderSurface } from '@/components/HeaderSurface';
import { Column, Row } from '@/components/Layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import { SPACING } from '@/theme/spacing';
import { MAX_CHROME_FONT_SCALE } from '@/theme/textStyles';

import { RunningTimerBanner } from '../time/RunningTimerBanner';
import { SessionNotice } from './SessionNotice';
import { SyncPill } from './SyncPill';

interface TabScreenProps {
  title: string;
  /** Content of the header below the title row. */
  headerContent?: ReactNode;
  /** False where the header shows the timer itself. */
  hasTimerBanner?: boolean;
  children: ReactNode;
}

export function TabScreen({
  title,
  headerContent,
  hasTimerBanner = true,
  children,
}: TabScreenProps): ReactElement {
  const { formatLongDay } = useFormatters();
  const today = useToday();
  return (
    <Column isFlexible>
      <HeaderSurface style={styles.header}>
        <Row>
          <Column isFlexible>
            <AppText
              role="heading"
              variant="screenTitle"
              color="onHeader"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
              {title}
            </AppText>
            <AppText color="onHeader" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
              {formatLongDay(today)}
            </AppText>
          </Column>
          <SyncPill />
        </Row>
        {headerContent}
      </HeaderSurface>
      <SessionNotice />
      <Column isFlexible>{children}</Column>
      {hasTimerBanner && <RunningTimerBanner />}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xl },
});
