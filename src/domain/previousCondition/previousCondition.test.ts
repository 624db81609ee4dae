import { createRoomsSchema, createSubmittedForm } from '../../../test/support/defectFactories';
import { createField, createSchema, createTestPhoto } from '../../../test/support/domainFactories';
import { resolveForm } from '../forms/resolveForm';
import { createChecklistItem } from '../forms/values';
import { compareCondition } from './compareCondition';
import { extractCondition } from './extractCondition';

const OK = createChecklistItem('ok');
const DAMP = { rating: 'defect', severity: 'urgent', note: 'Damp' } as const;
const KITCHEN = { 'rooms.kitchen': { name: 'Kitchen', sortOrder: 1 } };

describe('extractCondition', () => {
  test('omits everything that can name the former tenant', () => {
    const schema = createSchema(
      createField('address', 'text'),
      createField('tenant', 'signature'),
      createField('meter', 'meter_reading'),
      createField('items', 'checklist', { options: ['Walls'] }),
      createField('defects', 'defect_list'),
    );
    const name = 'Greta Lindqvist';
    const values = {
      address: name,
      tenant: { outcome: 'absent', signerName: name, signerRole: 'Tenant', signedAt: 1, note: name },
      meter: { meterType: 'gas', serialNumber: 'G-1', reading: 5, previousReading: 6, comment: name },
      'items.0': { ...OK, note: name },
      'defects.row': {
        location: 'Cellar',
        description: 'Damp',
        severity: 'urgent',
        responsible: name,
        dueDate: null,
        sortOrder: 1,
      },
    } as const;
    const photos = [createTestPhoto('defects.row', { caption: name })];

    const condition = extractCondition(createSubmittedForm(schema, values, photos), 1);

    expect(condition?.answers.map(({ fieldKey }) => fieldKey)).toEqual(['meter', 'items', 'defects']);
    expect(JSON.stringify(condition)).not.toContain(name);
  });

  test('includes only the photos of defects', () => {
    const schema = createSchema(
      createField('items', 'checklist', { options: ['Walls', 'Floor'] }),
      createField('room', 'photo'),
    );
    const photos = ['items.0', 'items.1', 'room'].map((key) => createTestPhoto(key, { remoteKey: key }));

    const condition = extractCondition(
      createSubmittedForm(schema, { 'items.0': DAMP, 'items.1': OK }, photos),
      1,
    );

    expect(condition?.answers.flatMap(({ mediaKeys }) => mediaKeys)).toEqual(['items.0']);
  });

  test('returns null for a form of free text', () => {
    const form = createSubmittedForm(createSchema(createField('notes', 'text')), { notes: 'Dry' });

    expect(extractCondition(form, 1)).toBeNull();
  });
});

describe('compareCondition', () => {
  const previousValues = { ...KITCHEN, 'rooms.kitchen.condition.0': OK, 'rooms.kitchen.condition.1': DAMP };
  const condition = extractCondition(createSubmittedForm(createRoomsSchema(), previousValues), 1);

  function compareValues(values, schema = createRoomsSchema()) {
    return compareCondition(condition, resolveForm(schema, values), values);
  }

  function listChangedItems(values, schema?) {
    const answers = [...compareValues(values, schema).answersByKey.values()];
    return answers.filter(({ hasChanged }) => hasChanged).map(({ itemLabel }) => itemLabel);
  }

  test('reports a different rating', () => {
    expect(listChangedItems({ ...previousValues, 'rooms.kitchen.condition.0': DAMP })).toEqual(['Walls']);
  });

  test('does not report an unanswered item', () => {
    expect(listChangedItems(KITCHEN)).toEqual([]);
  });

  test('matches items by label across template versions', () => {
    const values = {
      ...KITCHEN,
      'rooms.kitchen.condition.0': DAMP,
      'rooms.kitchen.condition.1': OK,
      'rooms.kitchen.condition.2': OK,
    };

    expect(listChangedItems(values, createRoomsSchema(['Ceiling', 'Walls', 'Floor']))).toEqual(['Floor']);
  });

  test('matches a room that was added again by its name', () => {
    const values = { 'rooms.added': { name: 'Kitchen', sortOrder: 1 }, 'rooms.added.condition.0': DAMP };

    expect(listChangedItems(values)).toEqual(['Walls']);
  });

  test('reports removed and added rooms', () => {
    expect(compareValues({ 'rooms.cellar': { name: 'Cellar', sortOrder: 1 } }).instanceChanges).toEqual([
      { type: 'removed', sectionTitle: 'Rooms', name: 'Kitchen' },
      { type: 'added', sectionTitle: 'Rooms', name: 'Cellar' },
    ]);
  });
});
