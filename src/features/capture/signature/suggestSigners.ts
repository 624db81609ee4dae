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

/**
 * A template's language is independent of the user's, so each pattern has both. It matches the start of a word,
 * because "Vermieter" (landlord) contains "Mieter" (tenant).
 */
const KIND_PATTERNS: Partial<Record<ContactKind, RegExp>> = {
  tenant: /\b(tenant|mieter|mietpartei|vormieter|nachmieter)/i,
  contractor: /\b(contractor|auftragnehmer|fachbetrieb|handwerk|firma)/i,
  owner: /\b(owner|eigentümer)/i,
  authority: /\b(authority|behörde)/i,
};

function findNamedKind({ key, label }: SignerSources['field']): ContactKind | undefined {
  const keyWords = key.replace(/[A-Z]/g, ' $&');
  return CONTACT_KINDS.find((kind) => KIND_PATTERNS[kind]?.test(`${keyWords} ${label}`));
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
  const namedKind = findNamedKind(field);
  if (!namedKind && !field.canDecline) return { candidates, defaultSigner: userSigner };
  const contact = contacts.find(
    ({ name, kind }) => !usedNames.includes(name) && (!namedKind || kind === namedKind),
  );
  return { candidates, defaultSigner: toSigner(contact ?? { name: '', kind: namedKind ?? 'other' }) };
}
