import { fireEvent, screen } from '@testing-library/react-native';

import { createField } from '../support/domainFactories';
import { enterText, press, selectOption } from '../support/renderApp';
import { createTemplateContent } from '../support/seedInspection';
import { openBuilder, publishDraft, setSwitch, startField } from '../support/templateSteps';

const CONDITIONAL_FORM = createTemplateContent([
  createField('cause', 'single_choice', { label: 'Cause', options: ['Water', 'Fire'] }),
  createField('source', 'text', { label: 'Source', showIf: { key: 'cause', equals: 'Water' } }),
]);

async function publishSections(seeded) {
  return (await publishDraft(seeded)).schema.sections;
}

async function publishFieldKeys(seeded) {
  return (await publishSections(seeded)).map(({ fields }) => fields.map(({ key }) => key));
}

describe('a field', () => {
  test('keeps its key when it is renamed', async () => {
    const seeded = await openBuilder();

    await press(/^Notes/);
    await enterText('Question or label', ' Remarks ');
    await press('Save');

    expect((await publishSections(seeded))[0].fields[3]).toEqual({
      key: 'notes',
      label: 'Remarks',
      type: 'text',
      required: false,
    });
  });

  test('is added with a range and a condition', async () => {
    const seeded = await openBuilder();

    await startField('Evidence', 'Number', 'Temperature');
    await enterText('Minimum', '-4,5');
    await enterText('Maximum', '0');
    await setSwitch('Show only after a certain answer', true);
    await selectOption('Earlier field', 'Any damage?');
    await press('No', 'radio');
    await press('Save');

    expect((await publishSections(seeded))[1].fields[2]).toMatchObject({
      type: 'number',
      min: -4.5,
      max: 0,
      showIf: { key: 'hasDamage', equals: false },
    });
  });

  test('has its options added, moved and removed, without blank rows', async () => {
    const seeded = await openBuilder(CONDITIONAL_FORM);

    await press(/^Cause/);
    await press('Remove Option 2');
    await press('Add option');
    await enterText('Option 2', 'Storm');
    await press('Move Option 2 up');
    await press('Add option');
    await press('Save');

    expect((await publishSections(seeded))[0].fields[0].options).toEqual(['Storm', 'Water']);
  });

  test('keeps its condition when the option is renamed', async () => {
    await openBuilder(CONDITIONAL_FORM);

    await press(/^Cause/);
    await enterText('Option 1', 'Leak');
    await press('Save');

    expect(await screen.findByText('If “Cause”: Leak')).toBeOnTheScreen();
  });

  test('has only the settings of its new type after a type change', async () => {
    const seeded = await openBuilder();

    await press(/^Broken lamps/);
    await selectOption('Type of answer', 'Signature');
    await setSwitch('May be refused', true);
    await press('Save');

    expect((await publishSections(seeded))[0].fields[2]).toEqual({
      key: 'brokenLampCount',
      label: 'Broken lamps',
      type: 'signature',
      required: true,
      canDecline: true,
    });
  });

  test.each([
    ['51', 'The minimum is above the maximum.'],
    ['1,2,3', /number/],
  ])('is not saved with the minimum %s', async (minimum, expectedMessage) => {
    await openBuilder();

    await press(/^Broken lamps/);
    await enterText('Minimum', minimum);
    await press('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByRole('heading', { name: 'Edit field' })).toBeOnTheScreen();
  });

  test('is not saved as a checklist without items', async () => {
    await openBuilder();

    await startField('Condition', 'Checklist', 'Doors');
    await press('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Add at least one entry to the list.');
    expect(screen.getByRole('heading', { name: 'New field' })).toBeOnTheScreen();
  });

  test('asks before its unsaved input is discarded', async () => {
    await openBuilder();

    await startField('Condition', 'Text', 'Smell');
    await press('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('is duplicated below itself with a new key', async () => {
    const seeded = await openBuilder();

    await press('Actions for field Broken lamps');
    await press('Duplicate');

    const [, , original, copy] = (await publishSections(seeded))[0].fields;
    expect(copy).toEqual({
      ...original,
      label: 'Broken lamps (copy)',
      key: expect.not.stringMatching('brokenLampCount'),
    });
  });

  test('moves to another section', async () => {
    const seeded = await openBuilder();

    await press('Actions for field Broken lamps');
    await selectOption('Move to section', 'Evidence');

    expect(await publishFieldKeys(seeded)).toEqual([
      ['hasDamage', 'damage', 'notes'],
      ['photo', 'signature', 'brokenLampCount'],
    ]);
  });

  test('returns on Undo, which keeps an edit made after the removal', async () => {
    const seeded = await openBuilder(CONDITIONAL_FORM);

    await press('Actions for field Cause');
    await press('Remove');
    // Synchronous, so that the toast cannot time out in between.
    fireEvent(screen.getByRole('switch', { name: 'Location required' }), 'valueChange', true);
    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(await publishDraft(seeded)).toMatchObject({ ...CONDITIONAL_FORM, isGpsRequired: true });
  });

  test('with a condition on a removed field is named on Publish, and opens for the fix', async () => {
    const seeded = await openBuilder(CONDITIONAL_FORM);
    await press('Actions for field Cause');
    await press('Remove');

    await press('Publish');
    await screen.findByRole('heading', { name: 'Fix before publishing' });
    await press(/^Source/);
    await setSwitch('Show only after a certain answer', false);
    await press('Save');

    expect((await publishSections(seeded))[0].fields).toEqual([
      { key: 'source', label: 'Source', type: 'text', required: true },
    ]);
  });

  test('shows an error once it is moved above the field of its condition', async () => {
    await openBuilder(CONDITIONAL_FORM);

    await press('Reorder');
    await press('Move field Source up');

    expect(await screen.findByText('The condition uses a field that comes later.')).toBeOnTheScreen();
  });
});

describe('a section', () => {
  test('is added as repeatable, with a description and suggested names', async () => {
    const seeded = await openBuilder();

    await press('Add section');
    await enterText('Section title', 'Floors');
    await enterText('Description', 'Start at the top.');
    await setSwitch('Repeatable', true);
    await enterText('Name 1', 'Attic');
    await press('Save');

    expect((await publishSections(seeded))[2]).toMatchObject({
      title: 'Floors',
      description: 'Start at the top.',
      isRepeatable: true,
      instanceNames: ['Attic'],
    });
  });

  test('stops being repeatable when it is shared by a round', async () => {
    const seeded = await openBuilder(
      createTemplateContent([createField('weather', 'text')], {
        isRepeatable: true,
        instanceNames: ['Attic'],
      }),
    );

    await press('Edit section General');
    await setSwitch('Once per round', true);
    await press('Save');

    expect(await publishSections(seeded)).toEqual([
      { key: 'general', title: 'General', isSharedByRound: true, fields: [createField('weather', 'text')] },
    ]);
  });

  test('needs a title', async () => {
    await openBuilder();

    await press('Add section');
    await press('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('This field is required.');
  });

  test('is reordered with its fields', async () => {
    const seeded = await openBuilder();

    await press('Reorder');
    await press('Move section Evidence up');
    await press('Done');

    expect(await publishFieldKeys(seeded)).toEqual([
      ['photo', 'signature'],
      ['hasDamage', 'damage', 'brokenLampCount', 'notes'],
    ]);
  });

  test('is duplicated below itself', async () => {
    const seeded = await openBuilder();

    await press('Actions for section Condition');
    await press('Duplicate');

    expect((await publishSections(seeded)).map(({ title }) => title)).toEqual([
      'Condition',
      'Condition (copy)',
      'Evidence',
    ]);
  });

  test('is removed with its fields, and Undo leaves no change', async () => {
    await openBuilder();

    await press('Actions for section Condition');
    await press('Remove');
    expect(screen.getByText('1 section · 2 fields')).toBeOnTheScreen();
    await press('Undo');

    expect(screen.getByText('2 sections · 6 fields')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  });
});

describe('the preview', () => {
  test('shows the draft as the real form, with its conditions', async () => {
    await openBuilder(CONDITIONAL_FORM);
    await press('Actions for field Source');
    await press('Duplicate');

    await press('Preview');
    expect(screen.queryByLabelText('Source (copy)')).toBeNull();
    await press('Cause: Water', 'radio');

    expect(await screen.findByLabelText('Source (copy)')).toBeOnTheScreen();
  });

  test('validates the answers on request', async () => {
    await openBuilder(CONDITIONAL_FORM);

    await press('Preview');
    await press('Check answers');

    expect(await screen.findAllByRole('alert')).toHaveLength(1);
  });
});
