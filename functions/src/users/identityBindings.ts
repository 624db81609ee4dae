import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { RefusalError } from '@/domain/refusal';

export interface IdentityBinding {
  issuer: string;
  subject: string;
}

export function getBindingRef(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection('identityBindings').doc(userId);
}

/**
 * Binds an identity to `userId` at first use, because a provider can give an address to another person. Throws
 * `RefusalError` if the user or the identity is bound otherwise.
 */
export function bindIdentity(
  firestore: Firestore,
  userId: string,
  { issuer, subject }: IdentityBinding,
): Promise<void> {
  const bindingRef = getBindingRef(firestore, userId);
  const identityQuery = bindingRef.parent.where('issuer', '==', issuer).where('subject', '==', subject);
  return firestore.runTransaction(async (transaction) => {
    const boundUserId = (await transaction.get(identityQuery)).docs[0]?.id;
    if (boundUserId === userId) return;
    if (boundUserId !== undefined || (await transaction.get(bindingRef)).exists) {
      throw new RefusalError('identity_mismatch', `subject (${subject}) conflicts with an existing binding`);
    }
    transaction.create(bindingRef, { issuer, subject, createdAt: Date.now() });
  });
}
