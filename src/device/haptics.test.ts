import { notificationAsync, selectionAsync } from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

test('a selection plays the selection feedback', () => {
  haptics.play('selection');

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test.each(['success', 'error'])('%s plays the notification feedback of that type', (feedback) => {
  haptics.play(feedback);

  expect(notificationAsync).toHaveBeenLastCalledWith(feedback);
});
