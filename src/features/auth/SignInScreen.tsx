import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Column } from '@/components/Layout';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionCard } from '@/components/SectionCard';
import { useAppSelector } from '@/hooks/useStore';
import { createStylesHook } from '@/theme';

import { SignInForm } from './SignInForm';
import { SignInHeader } from './SignInHeader';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // With a stored profile, this screen is reachable only after the session has expired.
  const storedUser = useAppSelector((state) => state.settings.profile?.user);
  return (
    <Column isFlexible>
      {/* Keeps the light status bar readable while the header scrolls. */}
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollBody bounces={false} contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <SignInHeader hasBackButton={storedUser !== undefined} />
        <Column gap="lg" style={styles.content}>
          <SectionCard isRaised style={styles.card}>
            <Column gap="xs">
              <AppText role="heading" variant="screenTitle">
                {t(storedUser ? 'auth.expired.greeting' : 'auth.greeting')}
              </AppText>
              <AppText color="secondaryText">{t(storedUser ? 'auth.expired.body' : 'auth.tagline')}</AppText>
            </Column>
            <SignInForm initialEmail={storedUser?.email ?? ''} />
          </SectionCard>
          {!storedUser && (
            <AppText color="secondaryText" isCentered>
              {t('auth.noAccount')}
            </AppText>
          )}
        </Column>
      </ScrollBody>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors, sizes, spacing }) => ({
  statusBar: { backgroundColor: colors.headerStart },
  content: { marginTop: -sizes.headerOverlap, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  card: { gap: spacing.lg, padding: spacing.xl },
}));
