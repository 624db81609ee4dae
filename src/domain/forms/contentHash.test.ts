import { createField, createSchema, createTestPhoto } from '../../../test/support/domainFactories';
import { computeContentHash } from './contentHash';

const SCHEMA = createSchema(
  createField('damage', 'yes_no'),
  createField('detail', 'text', { showIf: { key: 'damage', equals: true } }),
  createField('room', 'checklist', { options: ['Walls'] }),
  createField('photo', 'photo'),
  createField('tenant', 'signature'),
);
const VALUES = { damage: false, 'room.0': { rating: 'ok', note: '', severity: 'routine' } };
const PHOTO = createTestPhoto('photo');
const SIGNED_HASH = 'b6e1db7a5c55debd34ecfa23a81e48df58890b536696b5d2eee613213db71067';

test('the hash of known content is the one that stored signatures hold', () => {
  expect(computeContentHash(SCHEMA, VALUES, [PHOTO])).toBe(SIGNED_HASH);
});

test.each([
  ['a hidden answer', { detail: 'Hidden' }],
  ['another signature', { tenant: { outcome: 'absent', note: 'Away' } }],
  ['the order of properties', { 'room.0': { severity: 'routine', note: '', rating: 'ok' } }],
])('%s does not change the hash', (_title, changes) => {
  expect(computeContentHash(SCHEMA, { ...VALUES, ...changes }, [PHOTO])).toBe(SIGNED_HASH);
});

test('a changed rating changes the hash', () => {
  expect(
    computeContentHash(SCHEMA, { ...VALUES, 'room.0': { ...VALUES['room.0'], rating: 'defect' } }, [PHOTO]),
  ).not.toBe(SIGNED_HASH);
});

test.each([{ isDetached: true }, { sha256: 'b'.repeat(64) }, { caption: 'Crack' }])(
  'a photo changed by %j changes the hash',
  (changes) => {
    expect(computeContentHash(SCHEMA, VALUES, [{ ...PHOTO, ...changes }])).not.toBe(SIGNED_HASH);
  },
);
