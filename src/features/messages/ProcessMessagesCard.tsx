import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { InitialsTile } from '@/components/InitialsTile';
import { Column, Row } from '@/components/Layout';
import { PillButton } from '@/components/PillButton';
import { SectionCard } from '@/components/SectionCard';
import { Tag } from '@/components/Tag';
import type { Message } from '@/domain/entities/message';
import { useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { useUserName } from '@/hooks/useUserName';
import { selectProcess } from '@/redux/selectors/processes';
import { selectHasRole } from '@/redux/selectors/session';

import { DeliveryIcon } from './DeliveryIcon';
import { selectIsThreadMissing, selectThread, selectThreadRefusal } from './threadSelectors';
import { useMessagePreview } from './useMessagePreview';

const PREVIEW_COUNT = 3;

function MessagePreviewRow({ message, today }: { message: Message; today: string }): ReactElement {
  const authorName = useUserName(message.authorId);
  const { authorLabel, text, timeLabel } = useMessagePreview(message, today);
  return (
    <Row gap="md" style={styles.preview}>
      <InitialsTile name={authorName} size={32} />
      <Column isFlexible>
        <Row gap="xs">
          <AppText variant="label" style={styles.author}>
            {authorLabel}
          </AppText>
          <DeliveryIcon message={message} />
          <AppText variant="caption" color="secondaryText">
            {timeLabel}
          </AppText>
        </Row>
        <AppText numberOfLines={3}>{text}</AppText>
      </Column>
    </Row>
  );
}

/** The latest messages of a process, with the ways into its thread and to an e-mail to one of its contacts. */
export function ProcessMessagesCard({ processId }: { processId: string }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const { messages, unreadMessages } = useAppSelector((state) => selectThread(state, processId));
  const isMissing = useAppSelector((state) => selectIsThreadMissing(state, processId));
  const canWrite = useAppSelector((state) => selectThreadRefusal(state, processId) === null);
  const isManager = useAppSelector((state) => selectHasRole(state, 'manager'));
  const hasContacts = useAppSelector((state) => Boolean(selectProcess(state, processId)?.contactIds.length));
  const hasMessages = messages.length > 0 || isMissing;
  if (!hasMessages && !canWrite) return null;
  return (
    <SectionCard
      icon="chatbubbles-outline"
      title={t('messages.title')}
      accessory={
        unreadMessages.length > 0 && (
          <Tag hue="primary" label={t('messages.unreadCount', { count: unreadMessages.length })} />
        )
      }
    >
      {messages.slice(-PREVIEW_COUNT).map((message) => (
        <MessagePreviewRow key={message.id} message={message} today={today} />
      ))}
      <Row isWrapping>
        <PillButton
          isFlexible
          isCompact
          variant="tinted"
          icon="chatbubble-outline"
          label={t(hasMessages ? 'messages.card.open' : 'messages.card.write')}
          onPress={() => router.navigate(`/processes/${processId}/messages`)}
        />
        {isManager && canWrite && hasContacts && (
          <PillButton
            isCompact
            isFlexible
            variant="tinted"
            hue="neutral"
            icon="mail-outline"
            label={t('messages.email.title')}
            onPress={() => router.navigate(`/processes/${processId}/email`)}
          />
        )}
      </Row>
    </SectionCard>
  );
}

const styles = StyleSheet.create({ preview: { alignItems: 'flex-start' }, author: { flex: 1 } });
