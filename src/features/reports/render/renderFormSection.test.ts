import { createChecklistItem } from '@/domain/forms/values';

import { createField, createSchema, createTestPhoto } from '../../../../test/support/domainFactories';
import { getBodyText, renderTestReport } from '../../../../test/support/reportFactories';

function renderText(schema, values, attachments = []) {
  const imagesById = new Map(attachments.map(({ id }) => [id, 'data:image/jpeg;base64,']));
  return getBodyText(renderTestReport(schema, { values, attachments }, { imagesById }));
}

const CHECKLIST = createField('room', 'checklist', {
  label: 'Kitchen',
  options: ['Walls', 'Floor', 'Door', 'Sink'],
});
const CRACKED_FLOOR = { rating: 'defect', note: 'Cracked tile', severity: 'cosmetic' };

test('0 and "No" are printed as answers; blank text and an empty list are not', () => {
  const schema = createSchema(
    createField('count', 'number'),
    createField('damage', 'yes_no'),
    createField('notes', 'text'),
    createField('areas', 'multi_choice', { options: ['Roof'] }),
  );

  expect(renderText(schema, { count: 0, damage: false, notes: '  ', areas: [] })).toContain(
    'count 0 damage No notes No entry areas No entry',
  );
});

test('a hidden answer and the answer that depends on it are omitted', () => {
  const schema = createSchema(
    createField('damage', 'yes_no'),
    createField('cause', 'single_choice', {
      options: ['Vandalism'],
      showIf: { key: 'damage', equals: true },
    }),
    createField('detail', 'text', { showIf: { key: 'cause', equals: 'Vandalism' } }),
  );
  const values = { cause: 'Vandalism', detail: 'Graffiti' };

  expect(renderText(schema, { ...values, damage: true })).toContain('cause Vandalism detail Graffiti');
  expect(renderText(schema, { ...values, damage: false })).not.toMatch(/cause|Vandalism|detail|Graffiti/);
});

test('a checklist shows the rating of each item', () => {
  const values = {
    'room.0': createChecklistItem('ok'),
    'room.1': CRACKED_FLOOR,
    'room.2': createChecklistItem('not_applicable'),
  };

  expect(renderText(createSchema(CHECKLIST), values)).toContain(
    'Kitchen Walls OK Floor Defect 1 Door N/A Sink Not rated',
  );
});

test('an item that is no longer a defect shows neither its note nor its photo', () => {
  const text = renderText(createSchema(CHECKLIST), { 'room.1': { ...CRACKED_FLOOR, rating: 'ok' } }, [
    createTestPhoto('room.1'),
  ]);

  expect(text).toContain('No defects were recorded.');
  expect(text).not.toMatch(/Cracked tile|Photo 1/);
});

test('the summary lists the most severe defect first and refers to the photos', () => {
  const schema = createSchema(CHECKLIST, createField('defects', 'defect_list'));
  const values = {
    'room.1': CRACKED_FLOOR,
    'defects.a': {
      location: 'Stairs',
      description: 'Loose rail',
      severity: 'danger',
      responsible: 'Landlord',
      dueDate: '2027-02-05',
      sortOrder: 0,
    },
  };

  expect(
    renderText(schema, values, [createTestPhoto('room.1'), createTestPhoto('room.1', { id: 'second' })]),
  ).toContain(
    '1 Stairs Loose rail Responsible: Landlord · Due 5 Feb 2027 Danger – 2 Kitchen · Floor Cracked tile Cosmetic 1, 2',
  );
});

test('a form that cannot record defects does not claim to have none', () => {
  expect(renderText(createSchema(createField('damage', 'yes_no')), { damage: true })).not.toMatch(/defect/i);
});

test('photos are numbered in form order, with their caption, beside their item', () => {
  const schema = createSchema(CHECKLIST, createField('overview', 'photo'));
  const photos = [
    createTestPhoto('overview', { id: 'first', caption: 'From the door', createdAt: 1 }),
    createTestPhoto('room.1', { id: 'second', caption: 'By the oven', createdAt: 2 }),
  ];

  expect(renderText(schema, { 'room.1': CRACKED_FLOOR }, photos)).toMatch(
    /Cracked tile Photo 1 By the oven.*overview Photo 2 From the door/,
  );
});

test('a detached photo is omitted', () => {
  const photos = [createTestPhoto('overview', { isDetached: true })];

  expect(renderText(createSchema(createField('overview', 'photo')), {}, photos)).toContain(
    'overview No entry',
  );
});

test('each instance of a repeatable section has its name above its answers', () => {
  const schema = {
    sections: [{ key: 'keys', title: 'Keys', isRepeatable: true, fields: [createField('count', 'number')] }],
  };
  const values = {
    'keys.a': { name: 'Cellar', sortOrder: 1 },
    'keys.a.count': 1,
    'keys.b': { name: 'Front door', sortOrder: 0 },
    'keys.b.count': 3,
  };

  expect(renderText(schema, values)).toContain('Keys Front door count 3 Cellar count 1');
});

test('a lower meter reading has the previous reading and the comment', () => {
  const meter = {
    meterType: 'cold_water',
    serialNumber: 'W-7',
    reading: 3.125,
    previousReading: 412.5,
    comment: 'Meter replaced',
  };

  expect(renderText(createSchema(createField('meter', 'meter_reading')), { meter })).toContain(
    '3.125 (Cold water, W-7) Previous reading: 412.5 Lower than the previous reading Meter replaced',
  );
});
