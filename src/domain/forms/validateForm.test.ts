import {
  createField,
  createSchema,
  createTestMeter,
  createTestPhoto,
} from '../../../test/support/domainFactories';
import { computeContentHash } from './contentHash';
import { validateForm } from './validateForm';
import { createChecklistItem } from './values';

function getErrorCodes(field, value, options) {
  return validateForm(createSchema(field), { [field.key]: value }, options).map(({ code }) => code);
}

describe('a required field', () => {
  test.each([
    ['number', 0],
    ['yes_no', false],
  ])('of type %s accepts %j', (type, value) => {
    expect(getErrorCodes(createField('answer', type), value)).toEqual([]);
  });

  test.each([
    ['text', '  '],
    ['multi_choice', []],
    ['number', null],
    ['date', undefined],
    ['signature', undefined],
    ['gps_stamp', undefined],
    ['defect_list', undefined],
  ])('of type %s rejects %j', (type, value) => {
    expect(getErrorCodes(createField('answer', type), value)).toEqual(['required']);
  });
});

test('an empty optional field is valid', () => {
  expect(getErrorCodes(createField('answer', 'number', { required: false, min: 1 }), null)).toEqual([]);
});

test.each([
  [-40, []],
  [20, []],
  [-40.1, ['below_min']],
  [20.1, ['above_max']],
  ['1,2,3', ['invalid_number']],
])('the number %j in the range -40 to 20 has the errors %j', (value, expected) => {
  expect(getErrorCodes(createField('temperature', 'number', { min: -40, max: 20 }), value)).toEqual(expected);
});

test.each([
  ['single_choice', 'salt'],
  ['multi_choice', ['grit', 'salt']],
  ['date', '2027-02-30'],
  ['yes_no', 'yes'],
  ['text', 5],
])('a field of type %s rejects the value %j', (type, value) => {
  expect(getErrorCodes(createField('answer', type, { options: ['grit'] }), value)).toEqual(['invalid_value']);
});

test('errors are in form order', () => {
  const schema = createSchema(createField('second', 'text'), createField('first', 'text'));

  expect(validateForm(schema, {}).map(({ key }) => key)).toEqual(['second', 'first']);
});

test('a field whose controlling field is hidden is not validated', () => {
  const schema = createSchema(
    createField('damage', 'yes_no'),
    createField('cause', 'single_choice', { options: ['other'], showIf: { key: 'damage', equals: true } }),
    createField('detail', 'text', { showIf: { key: 'cause', equals: 'other' } }),
  );

  expect(validateForm(schema, { damage: true, cause: 'other' })).toEqual([
    { key: 'detail', code: 'required' },
  ]);
  expect(validateForm(schema, { damage: false, cause: 'other' })).toEqual([]);
});

describe('a checklist', () => {
  const schema = createSchema(createField('room', 'checklist', { options: ['Walls', 'Floor'] }));

  test('requires every item', () => {
    expect(validateForm(schema, { 'room.0': createChecklistItem('ok') })).toEqual([
      { key: 'room.1', code: 'required' },
    ]);
  });

  test('requires a note for a defect', () => {
    const values = {
      'room.0': createChecklistItem('defect'),
      'room.1': createChecklistItem('not_applicable'),
    };

    expect(validateForm(schema, values)).toEqual([{ key: 'room.0', code: 'note_required' }]);
  });
});

describe('a photo field', () => {
  const field = createField('photo', 'photo');
  const createPhotos = (length) => Array.from({ length }, () => createTestPhoto('photo'));

  test('is not satisfied by a detached photo', () => {
    expect(
      getErrorCodes(field, undefined, { attachments: [createTestPhoto('photo', { isDetached: true })] }),
    ).toEqual(['required']);
  });

  test.each([
    [30, []],
    [31, ['too_many_photos']],
  ])('with %d photos has the errors %j', (photoCount, expected) => {
    expect(getErrorCodes(field, undefined, { attachments: createPhotos(photoCount) })).toEqual(expected);
  });
});

describe('a meter reading', () => {
  const field = createField('meter', 'meter_reading');
  const answer = { meterType: 'gas', serialNumber: 'G-1', reading: 99, previousReading: null, comment: '' };
  const meters = [
    createTestMeter({ reading: 100 }),
    createTestMeter({ serialNumber: 'G-2', reading: 50, readAt: 1 }),
  ];

  test.each([
    ['that is lower needs a comment', {}, ['meter_comment_required']],
    ['that is lower is valid with a comment', { comment: 'Replaced' }, []],
    ['that is equal is valid', { reading: 100 }, []],
    ['is compared with the meter of its serial number', { serialNumber: 'g 2' }, []],
    [
      'of an unknown meter is compared with the last of its type',
      { serialNumber: 'G-9' },
      ['meter_comment_required'],
    ],
    ['without a previous reading is valid', { meterType: 'heat' }, []],
    ['without a figure is missing', { reading: null }, ['required']],
  ])('%s', (_title, changes, expected) => {
    expect(getErrorCodes(field, { ...answer, ...changes }, { meters })).toEqual(expected);
  });
});

describe('a signature', () => {
  const signer = { signerName: 'Greta', signerRole: 'Tenant', signedAt: 1 };

  test('is outdated once an answer changes', () => {
    const schema = createSchema(createField('notes', 'text'), createField('tenant', 'signature'));
    const tenant = {
      ...signer,
      outcome: 'signed',
      attachmentId: 'png',
      contentHash: computeContentHash(schema, { notes: 'Clean' }, []),
    };

    expect(validateForm(schema, { notes: 'Clean', tenant })).toEqual([]);
    expect(validateForm(schema, { notes: 'Dirty', tenant })).toEqual([
      { key: 'tenant', code: 'signature_outdated' },
    ]);
  });

  test.each([
    [true, 'Left early', []],
    [true, ' ', ['note_required']],
    [false, 'Left early', ['invalid_value']],
  ])(
    'that is refused, with canDecline %j and the note %j, has the errors %j',
    (canDecline, note, expected) => {
      expect(
        getErrorCodes(createField('tenant', 'signature', { canDecline }), {
          ...signer,
          outcome: 'refused',
          note,
        }),
      ).toEqual(expected);
    },
  );
});

test.each([
  [false, 'permission_denied', []],
  [true, 'permission_denied', ['gps_required']],
  [true, 'services_disabled', ['gps_required']],
  [true, 'no_fix', []],
])(
  'with isGpsRequired %j, a GPS stamp with the reason %s has the errors %j',
  (isGpsRequired, reason, expected) => {
    expect(
      getErrorCodes(createField('stamp', 'gps_stamp'), { status: 'unavailable', reason }, { isGpsRequired }),
    ).toEqual(expected);
  },
);
