import { screen, waitFor } from '@testing-library/react-native';

import { seedAnswers } from '../../dev/seed/seedProcess';
import { seedContact } from '../../dev/seed/seedRecords';
import { drawStroke, openSignaturePad, signField, takePhoto } from '../support/captureSteps';
import { createField } from '../support/domainFactories';
import { openFormAsWorker, submitForm } from '../support/formSteps';
import { enterText, performAction, press, setConnected } from '../support/renderApp';
import {
  createTemplateContent,
  fetchServerRows,
  fetchServerValues,
  seedInspection,
} from '../support/seedInspection';

const FORM = createTemplateContent(
  [
    createField('isSwept', 'yes_no', { label: 'Swept' }),
    createField('reason', 'text', { showIf: { key: 'isSwept', equals: false } }),
    createField('notes', 'text', { label: 'Notes' }),
    createField('door', 'photo', { label: 'Door', required: false }),
    createField('tenant', 'signature', { label: 'Tenant', canDecline: true }),
    createField('landlord', 'signature', { label: 'Landlord', required: false }),
  ],
  { description: 'The parties confirm this record.' },
);

async function openAnsweredForm() {
  const seeded = await seedInspection({ status: 'in_progress', contactIds: ['greta'] }, FORM);
  await seedContact(seeded, { id: 'greta' });
  await seedAnswers(seeded, seeded.process, { isSwept: true, reason: 'No broom', notes: 'Two keys' });
  return { ...seeded, device: await openFormAsWorker(seeded) };
}

function countSignatures() {
  return screen.queryAllByRole('img', { name: /^Signature of/ }).length;
}

describe('the summary before signing', () => {
  test('shows the declaration and the visible answers, and no hidden one', async () => {
    await openAnsweredForm();

    await press('Sign: Tenant');

    expect(await screen.findByText('Two keys')).toBeOnTheScreen();
    expect(screen.getByText('The parties confirm this record.')).toBeOnTheScreen();
    expect(screen.queryByText('No broom')).toBeNull();
  });

  test('warns of missing answers, other than signatures', async () => {
    await openAnsweredForm();
    await enterText('Notes', '');

    await press('Sign: Landlord');

    expect(await screen.findByText('1 answer is missing or not valid')).toBeOnTheScreen();
  });

  test('leads back to a form with missing answers', async () => {
    await openAnsweredForm();
    await enterText('Notes', '');
    await press('Sign: Landlord');

    await press('Back to form');

    expect(await screen.findByRole('button', { name: 'Submit' })).toBeOnTheScreen();
  });

  test('lets a form with missing answers be signed anyway', async () => {
    await openAnsweredForm();
    await enterText('Notes', '');
    await press('Sign: Landlord');

    await press('Sign anyway');

    expect(await screen.findByLabelText('Signature pad')).toBeOnTheScreen();
  });

  test('returns if a sync changes an answer while the pad is open', async () => {
    const seeded = await openAnsweredForm();
    await openSignaturePad('Tenant');

    await seedAnswers(seeded, seeded.process, { notes: 'One key' });
    await seeded.device.commands.execute('markProcessChanged', { processId: seeded.process.id });
    await performAction(() => seeded.device.lifecycle.setValue(true));

    expect(await screen.findByText('The answers have just changed')).toBeOnTheScreen();
    expect(await screen.findByText('One key')).toBeOnTheScreen();
  });
});

test('the server accepts signatures with the prefilled names and roles', async () => {
  const seeded = await openAnsweredForm();
  await takePhoto('Door');

  await signField('Tenant');
  await signField('Landlord');
  await submitForm(seeded);

  expect(await fetchServerValues(seeded)).toMatchObject({
    tenant: {
      outcome: 'signed',
      signerName: 'Greta Lindqvist',
      signerRole: 'Tenant',
      contentHash: expect.stringMatching(/^[0-9a-f]{64}$/),
    },
    landlord: { outcome: 'signed', signerName: 'Jonas Weber', signerRole: 'Field worker' },
  });
});

test('signing again replaces the PNG', async () => {
  const seeded = await openAnsweredForm();
  await setConnected(seeded.device, false);
  await signField('Tenant');

  await press('Sign again: Tenant');
  await press('Continue to sign');
  await enterText('Name', 'Ole Lindqvist');
  await drawStroke();
  await press('Save signature');
  await screen.findByRole('img', { name: 'Signature of Ole Lindqvist' });
  await setConnected(seeded.device, true);
  await submitForm(seeded);

  expect(await fetchServerRows(seeded, 'attachments', seeded.process.id)).toMatchObject([
    { kind: 'signature', signerName: 'Ole Lindqvist', remoteKey: expect.stringMatching(/\.png$/) },
  ]);
});

test('removing one signature keeps the other', async () => {
  await openAnsweredForm();
  await signField('Tenant');
  await signField('Landlord');

  await press('Remove signature: Tenant');
  await press('Remove');

  await screen.findByRole('button', { name: 'Sign: Tenant' });
  expect(countSignatures()).toBe(1);
});

describe('the pad', () => {
  async function drawSignature(label = 'Tenant') {
    const seeded = await openAnsweredForm();
    await openSignaturePad(label);
    await drawStroke();
    return seeded;
  }

  test('cannot be saved after Clear', async () => {
    await drawSignature();

    await press('Clear');
    await press('Save signature');

    expect(await screen.findByRole('alert')).toHaveTextContent('Sign in the box.');
  });

  test('cannot be saved without a name', async () => {
    await drawSignature();

    await enterText('Name', ' ');
    await press('Save signature');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter the person’s name.');
  });

  test('fills in the name and role of a chosen person', async () => {
    await drawSignature('Landlord');

    await press('Greta Lindqvist', 'radio');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Greta Lindqvist');
    expect(screen.getByLabelText('Role')).toHaveDisplayValue('Tenant');
  });

  test('asks before it discards a drawing', async () => {
    await drawSignature();

    await press('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('keeps the drawing if saving fails', async () => {
    const { device } = await drawSignature();
    device.files.areWritesFailing = true;
    await press('Save signature');
    await screen.findByText('This phone’s storage is full. Free up space and try again.');
    device.files.areWritesFailing = false;

    await press('Save signature');

    expect(await screen.findByRole('img', { name: 'Signature of Greta Lindqvist' })).toBeOnTheScreen();
  });
});

describe('declining', () => {
  test.each([
    ['Refuses', 'refused'],
    ['Absent', 'absent'],
  ])('as "%s" with a note satisfies a required field', async (label, outcome) => {
    const seeded = await openAnsweredForm();
    await openSignaturePad('Tenant');

    await press(label, 'radio');
    await enterText('Note', 'Waited 30 minutes');
    await press('Save note');
    await submitForm(seeded);

    expect((await fetchServerValues(seeded)).tenant).toMatchObject({
      outcome,
      signerName: 'Greta Lindqvist',
      note: 'Waited 30 minutes',
    });
  });

  test('needs a note', async () => {
    await openAnsweredForm();
    await openSignaturePad('Tenant');

    await press('Refuses', 'radio');
    await press('Save note');

    expect(await screen.findByRole('alert')).toHaveTextContent('Note why there is no signature.');
  });

  test('is not offered unless the template allows it', async () => {
    await openAnsweredForm();

    await openSignaturePad('Landlord');

    await screen.findByLabelText('Signature pad');
    expect(screen.queryByRole('radio', { name: 'Refuses' })).toBeNull();
  });
});

describe('on a signed form', () => {
  test('a confirmed edit of an answer removes all signatures', async () => {
    await openAnsweredForm();
    await signField('Tenant');
    await signField('Landlord');

    await press('Swept: No', 'radio');
    await press('Remove signatures');

    await screen.findByRole('radio', { name: 'Swept: No', checked: true });
    expect(countSignatures()).toBe(0);
  });

  test('a new photo that is not confirmed changes nothing', async () => {
    await openAnsweredForm();
    await signField('Tenant');

    await press('Add photo: Door');
    await press('Take photo');
    await press('Cancel');
    await press('Done');

    await waitFor(() => expect(countSignatures()).toBe(1));
    expect(screen.queryByRole('button', { name: 'Photo 1: Door' })).toBeNull();
  });

  test.each([
    ['taking', ['Add photo: Door', 'Take photo', 'Remove signatures', 'Done']],
    ['picking', ['Add photo: Door', 'Choose from library', 'Remove signatures', 'Done']],
    ['rotating', ['Photo 1: Door', 'Edit photo', 'Rotate', 'Save', 'Remove signatures']],
    ['deleting', ['Photo 1: Door', 'Remove photo', 'Delete', 'Remove signatures']],
  ])('%s a photo removes the signatures after a confirmation', async (_, buttonNames) => {
    await setConnected((await openAnsweredForm()).device, false);
    await takePhoto('Door');
    await signField('Tenant');

    for (const buttonName of buttonNames) await press(buttonName);

    expect(await screen.findByRole('button', { name: 'Sign: Tenant' })).toBeOnTheScreen();
  });
});
