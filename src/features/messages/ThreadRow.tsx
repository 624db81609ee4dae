import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { bindUnitNumber } from '@/components/bindUnitNumber';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { useAppSelector } from '@/hooks/useStore';
import { selectSiteLabel, selectTemplateOf } from '@/redux/selectors/processes';
import { createStylesHook } from '@/theme';
import { KIND_APPEARANCES } from '@/theme/appearances';
import { MAX_CHROME_FONT_SCALE } from '@/theme/textStyles';

import { DeliveryIcon } from './DeliveryIcon';
import { selectMessageDraft } from './messageDraft';
import type { ThreadSummary } from './threadSelectors';
import { useMessagePreview } from './useMessagePreview';

export function ThreadRow({
  process,
  lastMessage,
  unreadCount,
  today,
}: ThreadSummary & { today: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const template = useAppSelector((state) => selectTemplateOf(state, process));
  const siteLabel = useAppSelector((state) => selectSiteLabel(state, process));
  const draft = useAppSelector((state) => selectMessageDraft(state, process.id).trim());
  const { authorLabel, text, timeLabel } = useMessagePreview(lastMessage, today);
  const hasUnread = unreadCount > 0;
  return (
    <Touchable onPress={() => router.navigate(`/processes/${process.id}/messages`)} style={styles.card}>
      <IconTile {...KIND_APPEARANCES[template?.kind ?? 'custom']} />
      <Column isFlexible>
        <AppText variant="rowTitle">{bindUnitNumber(siteLabel)}</AppText>
        <Row style={styles.captionRow}>
          <AppText variant="caption" color="secondaryText" style={styles.flexibleText}>
            {template?.title}
          </AppText>
          <AppText
            variant="caption"
            color={hasUnread ? 'primary' : 'secondaryText'}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {timeLabel}
          </AppText>
        </Row>
        <Row gap="xs" style={styles.preview}>
          {draft && !hasUnread ? (
            <AppText color="secondaryText" numberOfLines={1} style={styles.flexibleText}>
              <AppText variant="label" color="warning">{`${t('messages.list.draft')}: `}</AppText>
              {draft}
            </AppText>
          ) : (
            <AppText
              color={hasUnread ? 'text' : 'secondaryText'}
              numberOfLines={2}
              style={styles.flexibleText}
            >
              {`${authorLabel}: ${text}`}
            </AppText>
          )}
          <DeliveryIcon message={lastMessage} />
          {hasUnread && (
            <View
              accessible
              aria-label={t('messages.unreadCount', { count: unreadCount })}
              style={styles.badge}
            >
              <AppText
                variant="caption"
                color="onHue"
                isCentered
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              >
                {unreadCount}
              </AppText>
            </View>
          )}
        </Row>
      </Column>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, radius, shadows, spacing }) => ({
  card: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.row,
  },
  captionRow: { alignItems: 'baseline' },
  flexibleText: { flex: 1 },
  preview: { marginTop: spacing.xs },
  badge: {
    minWidth: spacing.xxl,
    minHeight: spacing.xxl,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
