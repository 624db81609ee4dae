import { useTranslation } from 'react-i18next';

import { toCalendarDate } from '@/domain/calendarDate';
import type { Message } from '@/domain/entities/message';
import { useDayLabel } from '@/hooks/useDayLabel';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { useUserName } from '@/hooks/useUserName';
import { selectCurrentUser } from '@/redux/selectors/session';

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
  const creationDate = toCalendarDate(createdAt);
  const dayLabel = useDayLabel(creationDate, today);
  return {
    authorLabel: isOwn ? t('messages.you') : authorName,
    text: body === '' ? t('messages.photoCount', { count: attachmentIds.length }) : body.replace(/\s+/g, ' '),
    timeLabel: creationDate === today ? formatTime(createdAt) : dayLabel,
  };
}
