import { getDefectCheckKey } from '@/domain/defects/defectChecks';
import { extractCondition } from '@/domain/previousCondition/extractCondition';

import { createSubmittedForm, createTestDefectCheck } from '../../../../test/support/defectFactories';
import { createField, createSchema } from '../../../../test/support/domainFactories';
import { getBodyText, renderTestReport } from '../../../../test/support/reportFactories';

const SCHEMA = createSchema(
  createField('keys', 'number', { label: 'Keys' }),
  createField('room', 'checklist', { options: ['Floor'] }),
);

function renderComparedReport(previousValues, values) {
  const previousCondition = extractCondition(
    createSubmittedForm(SCHEMA, previousValues),
    Date.parse('2024-06-14T12:00Z'),
  );
  return renderTestReport(SCHEMA, { values, previousCondition });
}

test('lists an earlier defect with its answer', () => {
  const values = { [getDefectCheckKey('handrail')]: createTestDefectCheck('still_there') };

  expect(getBodyText(renderTestReport(SCHEMA, { values }))).toContain(
    'Stairs · Handrail Handrail is loose Reported 4 Jan 2027 Danger Still there',
  );
});

test('lists a changed key count and marks it in its section', () => {
  const text = getBodyText(renderComparedReport({ keys: 3 }, { keys: 2 }));

  expect(text).toContain('Changes since 14 Jun 2024 Item Before Now Keys 3 2');
  expect(text).toContain('Keys 2 Changed · before: 3');
});

test('says so if nothing changed', () => {
  expect(renderComparedReport({ keys: 3 }, { keys: 3 })).toContain('No rating or count differs');
});

test('prints the previous note of a defect as text', () => {
  const values = { 'room.0': { rating: 'defect', severity: 'routine', note: '<b>Crack</b>' } };

  expect(getBodyText(renderComparedReport(values, values))).toContain('Floor Before: Defect (<b>Crack</b>)');
});
