import { useMemo, useRef, useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';
import {
  disableMaintenanceNotice,
  GiftedChat,
  utils,
  type IMessage,
  type MessageProps,
} from 'react-native-gifted-chat';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { PillButton } from '@/components/PillButton';
import { toCalendarDate } from '@/domain/calendarDate';
import { buildTimeline, type TimelineEntry } from '@/domain/messages/timeline';
import type { Process } from '@/domain/processes/process';
import { useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { selectCurrentUser } from '@/redux/selectors/session';
import { createStylesHook } from '@/theme';

import { selectThread } from '../threadSelectors';
import { MessageBubble } from './MessageBubble';
import { MessageSheet } from './MessageSheet';
import { ThreadNotices } from './ThreadNotices';
import { ThreadToolbar } from './ThreadToolbar';
import { DayMarker, EventMarker, UnreadMarker } from './TimelineMarkers';

const PAGE_SIZE = 50;

// The library logs its maintenance status as a warning, whose LogBox banner covers the composer.
disableMaintenanceNotice();

type ChatMessage = IMessage & { entry: TimelineEntry };

function toChatMessage(entry: TimelineEntry): ChatMessage {
  const commonFields = { _id: entry.id, createdAt: entry.listedAt, entry };
  return entry.type === 'message'
    ? { ...commonFields, text: entry.message.body, user: { _id: entry.message.authorId } }
    : { ...commonFields, text: '', user: { _id: 'system' }, system: true };
}

export function ThreadChat({ process }: { process: Process }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const today = useToday();
  const userId = useAppSelector(selectCurrentUser).id;
  const { messages, unreadMessages } = useAppSelector((state) => selectThread(state, process.id));
  const listRef = useRef<FlatList<ChatMessage>>(null);
  // Opening the thread marks its messages as read, and the marker must outlast that.
  const [firstUnreadId] = useState(unreadMessages[0]?.id);
  const [pageCount, setPageCount] = useState(1);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedMessage = messages.find(({ id }) => id === selectedId);

  const timeline = useMemo(() => buildTimeline(messages, process.history), [messages, process.history]);
  const chatMessages = useMemo(
    () =>
      timeline
        .slice(-pageCount * PAGE_SIZE)
        .map(toChatMessage)
        .reverse(),
    [timeline, pageCount],
  );

  function renderMessage({
    currentMessage,
    previousMessage,
    position,
  }: MessageProps<ChatMessage>): ReactElement {
    const { entry } = currentMessage;
    if (entry.type === 'event') return <EventMarker event={entry.event} listedAt={entry.listedAt} />;
    const isFirstUnread = entry.id === firstUnreadId;
    const isContinuation =
      utils.isSameUser(currentMessage, previousMessage) && utils.isSameDay(currentMessage, previousMessage);
    return (
      <>
        {isFirstUnread && <UnreadMarker />}
        <MessageBubble
          message={entry.message}
          listedAt={entry.listedAt}
          isOwn={position === 'right'}
          isFirstInGroup={isFirstUnread || !isContinuation}
          onSelect={setSelectedId}
        />
      </>
    );
  }

  return (
    <>
      <GiftedChat<ChatMessage>
        messages={chatMessages}
        user={{ _id: userId }}
        // The library's type omits the null that every ref holds before mounting.
        messagesContainerRef={listRef as RefObject<FlatList<ChatMessage>>}
        renderMessage={renderMessage}
        isDayAnimationEnabled={false}
        renderDay={({ createdAt }) => <DayMarker date={toCalendarDate(createdAt)} today={today} />}
        renderFooter={() => <ThreadNotices processId={process.id} />}
        renderInputToolbar={() => (
          <ThreadToolbar
            processId={process.id}
            onSent={() => listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced })}
          />
        )}
        loadEarlierMessagesProps={{
          isAvailable: chatMessages.length < timeline.length,
          isInfiniteScrollEnabled: true,
          isLoading: false,
          onPress: () => setPageCount(pageCount + 1),
        }}
        renderLoadEarlier={({ onPress }) => (
          <PillButton isCompact variant="text" label={t('messages.thread.loadEarlier')} onPress={onPress} />
        )}
        isScrollToBottomEnabled
        scrollToBottomContentStyle={styles.scrollButton}
        scrollToBottomComponent={() => (
          <View accessible role="button" aria-label={t('messages.thread.scrollToLatest')}>
            <Icon isFixedSize name="chevron-down" color="primary" />
          </View>
        )}
        listProps={{
          // A new message scrolls into view only if the user is not reading earlier ones.
          maintainVisibleContentPosition: { minIndexForVisible: 0, autoscrollToTopThreshold: 100 },
        }}
        disableKeyboardProvider
        // The open keyboard covers the bottom inset, by which the toolbar is padded.
        keyboardAvoidingViewProps={{
          behavior: 'padding',
          automaticOffset: true,
          keyboardVerticalOffset: -insets.bottom,
        }}
      />
      {selectedMessage && <MessageSheet message={selectedMessage} onClose={() => setSelectedId(null)} />}
    </>
  );
}

const useStyles = createStylesHook(({ colors, radius, shadows, sizes }) => ({
  scrollButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
}));
