import { renderHook } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { useOverlay } from './useOverlay';

test('Android back closes the upper overlay after the lower one has rendered again', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const closeUpperOverlay = jest.fn();
  const lowerOverlay = renderHook(useOverlay, { initialProps: jest.fn() });
  renderHook(useOverlay, { initialProps: closeUpperOverlay });
  lowerOverlay.rerender(jest.fn());

  const [, latestListener] = addListener.mock.lastCall;
  latestListener();

  expect(closeUpperOverlay).toHaveBeenCalledTimes(1);
});
