import { validateForm } from '../../forms/validateForm';
import { LANGUAGES } from '../../primitives';
import { listFields, templateContentSchema } from '../templateContent';
import { validateTemplate } from '../validateTemplate';
import { getStarterTemplate, STARTER_IDS } from '.';

describe.each(STARTER_IDS)('the starter %s', (starterId) => {
  test.each(LANGUAGES)('can be published unchanged in language %s', (language) => {
    const content = getStarterTemplate(starterId, language);

    expect(templateContentSchema.parse(content)).toStrictEqual(content);
    expect(validateTemplate(content)).toEqual([]);
  });

  const english = getStarterTemplate(starterId, 'en');
  const german = getStarterTemplate(starterId, 'de');

  test('has the same keys in German', () => {
    expect(listFields(german.schema).map(({ key }) => key)).toEqual(
      listFields(english.schema).map(({ key }) => key),
    );
  });

  test('has another title in German', () => {
    expect(german.title).not.toBe(english.title);
  });
});

test('each room of a handover requires ten ratings', () => {
  const errors = validateForm(getStarterTemplate('handover', 'en').schema, {
    'rooms.kitchen': { name: 'Kitchen', sortOrder: 0 },
  });

  expect(errors.filter(({ key }) => key.startsWith('rooms.kitchen.'))).toHaveLength(10);
});

test('winter service requires only the action at each site', () => {
  expect(validateForm(getStarterTemplate('winterService', 'en').schema, { weather: 'Snow' })).toEqual([
    { key: 'action', code: 'required' },
  ]);
});

test('winter service requires a reason when the work was not possible', () => {
  const values = { weather: 'Schnee', action: 'Nicht möglich' };

  expect(validateForm(getStarterTemplate('winterService', 'de').schema, values)).toEqual([
    { key: 'obstacleReason', code: 'required' },
  ]);
});
