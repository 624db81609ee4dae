import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { InitialsTile } from '@/components/InitialsTile';
import { Column, Row } from '@/components/Layout';
import { PillButton } from '@/components/PillButton';
import { Touchable } from '@/components/Touchable';
import type { Message } from '@/domain/entities/message';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useUserName } from '@/hooks/useUserName';
import { createStylesHook } from '@/theme';

import { DeliveryIcon } from '../DeliveryIcon';
import { selectDeliveryError } from '../messageSelectors';
import { retryMessage } from '../messageThunks';
import { MessagePhotos } from './MessagePhotos';
import { useTimeLabel } from './useTimeLabel';

const TAIL_RADIUS = 4;

interface MessageBubbleProps {
  message: Message;
  listedAt: number;
  isOwn: boolean;
  /** A group is a run of messages by one author on one day. */
  isFirstInGroup: boolean;
  onSelect: (messageId: string) => void;
}

function AuthorLine({ authorId }: { authorId: string }): ReactElement {
  const name = useUserName(authorId);
  return (
    <Row>
      <InitialsTile name={name} size={24} />
      <AppText variant="caption" color="secondaryText">
        {name}
      </AppText>
    </Row>
  );
}

function RetryButton({ message }: { message: Message }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector((state) => selectDeliveryError(state, message) !== null);
  if (!hasFailed) return null;
  return (
    <PillButton
      isCompact
      variant="text"
      hue="danger"
      icon="refresh"
      label={`${t('messages.delivery.failed')} · ${t('common.retry')}`}
      onPress={() => dispatch(retryMessage(message))}
    />
  );
}

export function MessageBubble({
  message,
  listedAt,
  isOwn,
  isFirstInGroup,
  onSelect,
}: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const timeLabel = useTimeLabel(message.createdAt, listedAt);
  const hasText = message.body !== '';
  const hasPhotos = message.attachmentIds.length > 0;
  return (
    <Column gap="xs" style={[styles.row, isOwn && styles.ownRow, isFirstInGroup && styles.firstRow]}>
      {isFirstInGroup && !isOwn && <AuthorLine authorId={message.authorId} />}
      <View
        style={[
          styles.bubble,
          isOwn ? styles.ownBubble : styles.otherBubble,
          hasPhotos && styles.photoBubble,
        ]}
      >
        {hasPhotos && <MessagePhotos message={message} />}
        <Touchable
          accessibilityHint={t('messages.details.hint')}
          onPress={() => onSelect(message.id)}
          onLongPress={() => onSelect(message.id)}
          style={styles.content}
        >
          <AppText
            variant={hasText ? 'input' : 'caption'}
            color={isOwn ? 'onHue' : 'text'}
            style={styles.body}
          >
            {hasText ? message.body : t('messages.photoCount', { count: message.attachmentIds.length })}
          </AppText>
          <Row gap="xs" style={styles.metadata}>
            <AppText variant="caption" color={isOwn ? 'onHue' : 'secondaryText'}>
              {timeLabel}
            </AppText>
            <DeliveryIcon message={message} color="onHue" />
          </Row>
        </Touchable>
      </View>
      {isOwn && <RetryButton message={message} />}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors, radius, shadows, sizes, spacing }) => ({
  row: { alignItems: 'flex-start', marginTop: spacing.xs, paddingHorizontal: spacing.lg },
  ownRow: { alignItems: 'flex-end' },
  firstRow: { marginTop: spacing.md },
  bubble: { maxWidth: '75%', borderRadius: radius.card, boxShadow: shadows.row },
  ownBubble: { borderBottomRightRadius: TAIL_RADIUS, backgroundColor: colors.primary },
  otherBubble: { borderTopLeftRadius: TAIL_RADIUS, backgroundColor: colors.card },
  photoBubble: { width: '75%' },
  content: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  body: { flexShrink: 1 },
  metadata: { flexGrow: 1, justifyContent: 'flex-end' },
}));
