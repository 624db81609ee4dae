import type { Message } from '../entities/message';
import type { ProcessEvent } from '../processes/events';

export type TimelineEntry = {
  id: string;
  /** Determines the day under which the entry is listed. It never decreases along a timeline. */
  listedAt: number;
} & ({ type: 'message'; message: Message } | { type: 'event'; event: ProcessEvent });

const NOT_RECEIVED = Number.MAX_SAFE_INTEGER;

function getReceiptTime(entry: TimelineEntry): number {
  return (entry.type === 'message' ? entry.message.syncedAt : entry.event.serverTime) ?? NOT_RECEIVED;
}

/**
 * Merges messages and history events, oldest first, in the order in which the server received them. Ordered by
 * `createdAt`, a message written offline would appear above those that its reader has already seen. Entries that
 * the server has not received come last.
 */
export function buildTimeline(
  messages: readonly Message[],
  history: readonly ProcessEvent[],
): TimelineEntry[] {
  const entries = [
    ...messages.map((message): TimelineEntry => ({
      type: 'message',
      id: message.id,
      listedAt: message.createdAt,
      message,
    })),
    ...history.map((event): TimelineEntry => ({
      type: 'event',
      id: event.id,
      listedAt: event.deviceTime,
      event,
    })),
  ].sort(
    (first, second) => getReceiptTime(first) - getReceiptTime(second) || first.listedAt - second.listedAt,
  );

  let previousTime = 0;
  for (const entry of entries) {
    const receiptTime = getReceiptTime(entry);
    entry.listedAt = receiptTime === NOT_RECEIVED ? Math.max(entry.listedAt, previousTime) : receiptTime;
    previousTime = entry.listedAt;
  }
  return entries;
}

/** Returns `messages` in the order of the timeline. */
export function sortMessages(messages: readonly Message[]): Message[] {
  return buildTimeline(messages, []).flatMap((entry) => (entry.type === 'message' ? entry.message : []));
}
