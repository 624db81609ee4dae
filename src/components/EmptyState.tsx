import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { IconName } from '@/theme/appearances';
import type { Hue } from '@/theme/colors';
import { SPACING } from '@/theme/spacing';

import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { PillButton, type ButtonAction } from './PillButton';

interface EmptyStateProps {
  icon: IconName;
  hue?: Hue;
  title: string;
  body: string;
  action?: ButtonAction;
}

export function EmptyState({ icon, hue = 'navy', title, body, action }: EmptyStateProps): ReactElement {
  return (
    <Column gap="lg" style={styles.container}>
      <IconTile icon={icon} hue={hue} size={120} isRound />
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
      action={onReset && { label: t('common.reset'), onPress: onReset }}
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
  container: { alignItems: 'center', paddingHorizontal: SPACING.xxl, paddingVertical: SPACING.page },
  action: { paddingHorizontal: SPACING.xxl },
});
