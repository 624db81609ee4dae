import { createField } from '../../../test/support/domainFactories';
import { listControllingFields } from './conditions';
import { validateTemplate } from './validateTemplate';

const hasDamage = createField('hasDamage', 'yes_no');
const detail = createField('detail', 'text', { showIf: { key: 'hasDamage', equals: true } });
const cause = createField('cause', 'single_choice', { options: ['Water', 'Fire'] });

function createSections(...sections) {
  return sections.map((section, index) => ({ key: `section${index}`, title: 'Section', ...section }));
}

function createContent(...sections) {
  return {
    kind: 'custom',
    title: 'Form',
    isGpsRequired: false,
    schema: { sections: createSections(...sections) },
  };
}

/** Returns each error as `[key, code]`. */
function listErrors(...sections) {
  return validateTemplate(createContent(...sections)).map(({ code, section, field }) => [
    (field ?? section)?.key ?? null,
    code,
  ]);
}

function createTextFields(fieldCount) {
  return Array.from({ length: fieldCount }, (_, index) => createField(`field${index}`, 'text'));
}

describe('the whole template', () => {
  test('needs a title', () => {
    expect(validateTemplate({ ...createContent({ fields: [hasDamage] }), title: ' ' })).toEqual([
      { code: 'name_required' },
    ]);
  });

  test('needs a field', () => {
    expect(listErrors({ description: 'Read this.', fields: [] })).toEqual([[null, 'no_fields']]);
  });

  test('may have 500 fields', () => {
    expect(listErrors({ fields: createTextFields(500) })).toEqual([]);
  });

  test('may not have 501 fields across its sections', () => {
    expect(listErrors({ fields: createTextFields(500) }, { fields: [hasDamage] })).toEqual([
      [null, 'too_many_fields'],
    ]);
  });

  test('may not have 101 sections', () => {
    expect(listErrors(...createTextFields(101).map((field) => ({ fields: [field] })))).toEqual([
      [null, 'too_many_sections'],
    ]);
  });

  test('is limited in bytes, not in characters', () => {
    const sections = createTextFields(13).map((field) => ({
      description: 'ü'.repeat(10_000),
      fields: [field],
    }));

    expect(listErrors(...sections)).toEqual([[null, 'too_large']]);
  });
});

describe('a section', () => {
  test('needs a field or a description', () => {
    expect(listErrors({ fields: [hasDamage] }, { fields: [] })).toEqual([['section1', 'empty_section']]);
  });

  test('cannot be both repeatable and shared by a round', () => {
    expect(listErrors({ isRepeatable: true, isSharedByRound: true, fields: [hasDamage] })).toEqual([
      ['section0', 'shared_and_repeatable'],
    ]);
  });

  test('cannot have the key of a field', () => {
    expect(listErrors({ fields: [hasDamage] }, { key: 'hasDamage', fields: [cause] })).toEqual([
      ['hasDamage', 'duplicate_key'],
    ]);
  });
});

describe('a field', () => {
  test.each(['single_choice', 'multi_choice', 'checklist'])('of type %s needs options', (type) => {
    expect(listErrors({ fields: [createField('list', type)] })).toEqual([['list', 'no_options']]);
  });

  test('cannot have options that differ only in case', () => {
    expect(listErrors({ fields: [{ ...cause, options: ['Water', 'water'] }] })).toEqual([
      ['cause', 'duplicate_options'],
    ]);
  });

  test('cannot have the key of a field in another section', () => {
    expect(listErrors({ fields: [cause] }, { fields: [cause] })).toEqual([['cause', 'duplicate_key']]);
  });

  test('cannot have a min above its max', () => {
    expect(listErrors({ fields: [createField('count', 'number', { min: 1, max: 0 })] })).toEqual([
      ['count', 'min_above_max'],
    ]);
  });

  test('may have a min equal to its max', () => {
    expect(listErrors({ fields: [createField('count', 'number', { min: 2, max: 2 })] })).toEqual([]);
  });

  test('that records evidence of a site cannot be shared by a round', () => {
    expect(listErrors({ isSharedByRound: true, fields: [createField('photo', 'photo')] })).toEqual([
      ['photo', 'not_shareable'],
    ]);
  });
});

describe('a condition', () => {
  test.each([
    ['an earlier field of its repeatable section', [{ isRepeatable: true, fields: [hasDamage, detail] }]],
    ['an earlier plain section', [{ fields: [hasDamage] }, { isRepeatable: true, fields: [detail] }]],
    ['an earlier shared section', [{ isSharedByRound: true, fields: [hasDamage] }, { fields: [detail] }]],
  ])('may refer to %s', (_, sections) => {
    expect(listErrors(...sections)).toEqual([]);
  });

  test.each([
    ['a removed field', [{ fields: [detail] }], 'condition_field_removed'],
    ['a later field', [{ fields: [detail, hasDamage] }], 'condition_field_later'],
    [
      'its own field',
      [{ fields: [{ ...detail, showIf: { key: 'detail', equals: 'x' } }] }],
      'condition_field_later',
    ],
    [
      'another repeatable section',
      [{ isRepeatable: true, fields: [hasDamage] }, { fields: [detail] }],
      'condition_field_ambiguous',
    ],
    [
      'one site from a shared section',
      [{ fields: [hasDamage] }, { isSharedByRound: true, fields: [detail] }],
      'condition_field_ambiguous',
    ],
    [
      'a removed option',
      [{ fields: [cause, { ...detail, showIf: { key: 'cause', equals: 'Storm' } }] }],
      'condition_answer_invalid',
    ],
    [
      'a field whose type has changed',
      [{ fields: [{ ...hasDamage, type: 'photo' }, detail] }],
      'condition_answer_invalid',
    ],
  ])('cannot refer to %s', (_, sections, expectedCode) => {
    expect(listErrors(...sections)).toEqual([['detail', expectedCode]]);
  });

  test('is offered only the fields that it may refer to', () => {
    const sections = createSections(
      { fields: [hasDamage, createField('photo', 'photo')] },
      { isRepeatable: true, fields: [createField('repeated', 'yes_no')] },
      { fields: [cause, detail, createField('later', 'yes_no')] },
    );

    const controllingFields = listControllingFields({ sections }, sections[2], 'detail');

    expect(controllingFields.map(({ field }) => field.key)).toEqual(['hasDamage', 'cause']);
  });
});
