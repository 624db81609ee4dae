import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { IconName } from '@/theme/appearances';
import type { Hue } from '@/theme/colors';
import { SPACING } from '@/theme/spacing';

import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { PillButton, type ButtonAction } from './PillButton';

/** Below this height, a header and a full-size icon would push the action out of view. */
const MIN_TALL_WINDOW_HEIGHT = 700;

interface EmptyStateProps {
  icon: IconName;
  hue?: Hue;
  title: string;
  body: string;
  action?: ButtonAction & { variant?: 'filled' | 'outlined' };
}

export function EmptyState({ icon, hue = 'navy', title, body, action }: EmptyStateProps): ReactElement {
  const isWindowShort = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
  return (
    <Column gap="lg" style={[styles.container, isWindowShort && styles.compact]}>
      <IconTile icon={icon} hue={hue} size={isWindowShort ? 72 : 120} isRound />
      <Column gap="xs">
        <AppText role="heading" variant="cardTitle" isCentered>
          {title}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {body}
        </AppText>
      </Column>
      {action && <PillButton {...action} style={styles.action} />}
    </Column>
  );
}

export function NoMatchState({ onReset }: { onReset?: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={t('common.noMatch.title')}
      body={t('common.noMatch.body')}
      action={onReset && { label: t('common.reset'), variant: 'outlined', onPress: onReset }}
    />
  );
}

export function LoadingState({ title, body }: { title?: string; body?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="lg" style={styles.container}>
      <ActivityIndicator size="large" aria-label={t('common.loading')} />
      {title ? (
        <AppText variant="cardTitle" isCentered>
          {title}
        </AppText>
      ) : null}
      {body ? (
        <AppText color="secondaryText" isCentered>
          {body}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.section },
  compact: { paddingVertical: SPACING.lg },
  action: { paddingHorizontal: SPACING.xxl },
});
