import { randomUUID } from 'node:crypto';

import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import type { Message } from '@/domain/entities/message';
import type { Process } from '@/domain/processes/process';

import { seedRows, type SeededOrganization } from './seedOrganization';
import { seedAttachment } from './seedProcess';

export interface MessageSeed extends Pick<Message, 'authorId' | 'body'> {
  createdAt?: number;
  /** JPEG files. */
  photos?: Buffer[];
}

/** Stores each message as if the server had received it at its `createdAt`. */
export async function seedMessages(
  seeded: SeededOrganization,
  process: Process,
  messageSeeds: MessageSeed[],
): Promise<Message[]> {
  const { getCollection } = seeded.database;
  const messages: Message[] = [];
  for (const { authorId, body, createdAt = Date.now(), photos = [] } of messageSeeds) {
    const id = randomUUID();
    const attachments = await Promise.all(
      photos.map((bytes) =>
        seedAttachment(seeded, process, bytes, { messageId: id, createdBy: authorId, createdAt }),
      ),
    );
    const message: Message = {
      id,
      processId: process.id,
      authorId,
      body,
      attachmentIds: attachments.map((attachment) => attachment.id),
      createdAt,
      updatedAt: createdAt,
      deleted: false,
    };
    // The converter would set syncedAt to the current time.
    await getCollection('messages', process.id)
      .withConverter(null)
      .doc(id)
      .set({ ...message, syncedAt: Timestamp.fromMillis(createdAt) });
    messages.push(message);
  }
  // The trigger does the same, but a client could sync before it has run.
  const messageAuthorIds = FieldValue.arrayUnion(...messages.map(({ authorId }) => authorId));
  await getCollection('processes').doc(process.id).set({ messageAuthorIds }, { merge: true });
  return messages;
}

export function seedReadReceipt(
  seeded: SeededOrganization,
  { id: processId }: Process,
  userId: string,
  readThrough: number,
): Promise<void> {
  const receipt = { id: userId, processId, readThrough, updatedAt: readThrough, deleted: false };
  return seedRows(seeded, 'readReceipts', [receipt], processId);
}
