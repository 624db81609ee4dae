import type { TFunction } from 'i18next';

import { CONTACT_KINDS, type Contact, type ContactKind } from '@/domain/entities/contact';
import type { User } from '@/domain/entities/user';
import type { FieldDef } from '@/domain/forms/schema';

import type { Signer } from './signatureThunks';

export interface SignerSources {
  field: Pick<FieldDef, 'key' | 'label' | 'canDecline'>;
  contacts: readonly Pick<Contact, 'name' | 'kind'>[];
  user: Pick<User, 'name' | 'role'>;
  /** The names in the form's other signature fields. */
  usedNames: readonly string[];
}

export interface SignerSuggestions {
  candidates: Signer[];
  defaultSigner: Signer;
}

/** Compares the start of each word, because "Vermieter" (landlord) contains "Mieter" (tenant). */
function findNamedKind(t: TFunction, { key, label }: SignerSources['field']): ContactKind | undefined {
  const words = `${key.replace(/[A-Z]/g, ' $&')} ${label}`.toLowerCase().split(/[\s/(]+/);
  return CONTACT_KINDS.filter((kind) => kind !== 'other').find((kind) => {
    const term = t(`terms.contactKind.${kind}`).toLowerCase();
    return words.some((word) => word.startsWith(kind) || word.startsWith(term));
  });
}

/**
 * A field that names a kind of contact, or that may be declined, is for an external party and defaults to the
 * first such contact who has not signed. Any other field defaults to the user.
 */
export function suggestSigners(
  t: TFunction,
  { field, contacts, user, usedNames }: SignerSources,
): SignerSuggestions {
  const toSigner = ({ name, kind }: SignerSources['contacts'][number]): Signer => ({
    signerName: name,
    signerRole: kind === 'other' ? field.label : t(`terms.contactKind.${kind}`),
  });
  const userSigner = { signerName: user.name, signerRole: t(`terms.role.${user.role}`) };
  const candidates = [...contacts.map(toSigner), userSigner];
  const namedKind = findNamedKind(t, field);
  if (!namedKind && !field.canDecline) return { candidates, defaultSigner: userSigner };
  const contact = contacts.find(
    ({ name, kind }) => !usedNames.includes(name) && (!namedKind || kind === namedKind),
  );
  return { candidates, defaultSigner: toSigner(contact ?? { name: '', kind: namedKind ?? 'other' }) };
}
