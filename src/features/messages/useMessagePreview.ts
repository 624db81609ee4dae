import { useTranslation } from 'react-i18next';

import { toCalendarDate } from '@/domain/calendarDate';
import type { Message } from '@/domain/entities/message';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { useUserName } from '@/hooks/useUserName';
import { selectCurrentUser } from '@/redux/selectors/session';

import { useDayLabel } from './useDayLabel';

interface MessagePreview {
  /** "You" for the user's own message. */
  authorLabel: string;
  /** Without line breaks. */
  text: string;
  /** The time for a message of `today`, otherwise the day. */
  timeLabel: string;
}

export function useMessagePreview(
  { authorId, body, attachmentIds, createdAt }: Message,
  today: string,
): MessagePreview {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const authorName = useUserName(authorId);
  const isOwn = useAppSelector(selectCurrentUser).id === authorId;
  const dayLabel = useDayLabel(createdAt, today);
  return {
    authorLabel: isOwn ? t('messages.you') : authorName,
    text: body === '' ? t('messages.photoCount', { count: attachmentIds.length }) : body.replace(/\s+/g, ' '),
    timeLabel: toCalendarDate(createdAt) === today ? formatTime(createdAt) : dayLabel,
  };
}
