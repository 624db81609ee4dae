import { createI18n } from '@/i18n/createI18n';

import { suggestSigners, type SignerSources } from './suggestSigners';

const SOURCES: SignerSources = {
  field: { key: 'field1', label: 'Signature of the tenant' },
  contacts: [
    { name: 'Paul Kern', kind: 'contractor' },
    { name: 'Greta Lind', kind: 'tenant' },
    { name: 'Ole Lind', kind: 'tenant' },
  ],
  user: { name: 'Jonas Weber', role: 'worker' },
  usedNames: [],
};

function getDefaultSigner(sources: Partial<SignerSources>, language: 'en' | 'de' = 'en') {
  return suggestSigners(createI18n(language).t, { ...SOURCES, ...sources }).defaultSigner;
}

test('a field that names a kind of contact defaults to the first contact of that kind', () => {
  expect(getDefaultSigner({})).toEqual({ signerName: 'Greta Lind', signerRole: 'Tenant' });
});

test('a contact who has signed is skipped', () => {
  expect(getDefaultSigner({ usedNames: ['Greta Lind'] }).signerName).toBe('Ole Lind');
});

test('without a matching contact, only the role is filled in', () => {
  expect(getDefaultSigner({ contacts: [] })).toEqual({ signerName: '', signerRole: 'Tenant' });
});

test('the key identifies the kind if the label does not', () => {
  expect(
    getDefaultSigner({ field: { key: 'secondTenantSignature', label: 'Second party' } }).signerName,
  ).toBe('Greta Lind');
});

test('a field that may be declined defaults to a contact of any kind', () => {
  expect(getDefaultSigner({ field: { key: 'field1', label: 'Witness', canDecline: true } }).signerName).toBe(
    'Paul Kern',
  );
});

test('any other field defaults to the user', () => {
  expect(getDefaultSigner({ field: { key: 'field1', label: 'Inspector' } })).toEqual({
    signerName: 'Jonas Weber',
    signerRole: 'Field worker',
  });
});

test('a German label identifies the kind for a user of any language', () => {
  expect(getDefaultSigner({ field: { key: 'field1', label: 'Unterschrift Mieterin' } }).signerName).toBe(
    'Greta Lind',
  );
});

test('"Vermieter" is not taken for "Mieter"', () => {
  expect(getDefaultSigner({ field: { key: 'field1', label: 'Vermieter' } }, 'de').signerName).toBe(
    'Jonas Weber',
  );
});
