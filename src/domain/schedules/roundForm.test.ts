import { getStarterTemplate } from '../templates/starters';
import { findCompletingChoice, pickSharedValues } from './roundForm';

const WINTER_SCHEMA = getStarterTemplate('winterService', 'en').schema;

test('the actions that need no reason complete a winter service site', () => {
  expect(findCompletingChoice(WINTER_SCHEMA, {}).answers).toEqual([
    'Cleared and gritted',
    'Cleared',
    'Gritted',
    'Checked only',
  ]);
});

test('no single choice completes a safety check', () => {
  expect(findCompletingChoice(getStarterTemplate('safetyCheck', 'en').schema, {})).toBeNull();
});

test('only the answers of shared sections pass from one site to the next', () => {
  expect(pickSharedValues(WINTER_SCHEMA, { weather: 'Snow', action: 'Gritted' })).toEqual({
    weather: 'Snow',
  });
});
