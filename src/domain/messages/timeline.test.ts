import type { Message } from '../entities/message';
import type { ProcessEvent } from '../processes/events';
import { buildTimeline } from './timeline';

function createMessage(id: string, createdAt: number, syncedAt?: number): Message {
  const fields = { processId: 'process', authorId: 'author', body: id, attachmentIds: [], deleted: false };
  return { ...fields, id, createdAt, updatedAt: createdAt, syncedAt };
}

function createStartEvent(deviceTime: number, serverTime: number | null): ProcessEvent {
  return { type: 'start', id: 'start', actorId: 'author', deviceTime, serverTime };
}

function listEntryIds(messages: Message[], history: ProcessEvent[] = []) {
  return buildTimeline(messages, history).map(({ id }) => id);
}

test('a status change lies between the messages by its server time, whatever its device time', () => {
  const messages = [createMessage('after', 300, 300), createMessage('before', 100, 100)];

  expect(listEntryIds(messages, [createStartEvent(9000, 200)])).toEqual(['before', 'start', 'after']);
});

test('a message written offline follows the messages that arrived before it', () => {
  expect(listEntryIds([createMessage('offline', 100, 900), createMessage('online', 500, 500)])).toEqual([
    'online',
    'offline',
  ]);
});

test('messages that arrive in one batch keep the order in which they were written', () => {
  expect(listEntryIds([createMessage('second', 101, 900), createMessage('first', 100, 900)])).toEqual([
    'first',
    'second',
  ]);
});

test('unsent entries come last, in the order in which they were made', () => {
  const messages = [createMessage('unsent', 200), createMessage('received', 500, 500)];

  expect(listEntryIds(messages, [createStartEvent(100, null)])).toEqual(['received', 'start', 'unsent']);
});

test('an unsent message is never listed under an earlier day than the entry above it', () => {
  const timeline = buildTimeline([createMessage('unsent', 200), createMessage('received', 500, 500)], []);

  expect(timeline.map(({ listedAt }) => listedAt)).toEqual([500, 500]);
});
