import { AppState } from 'react-native';

import { appLifecycle } from './appLifecycle';

test('reports background and foreground, but not the inactive state', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  appLifecycle.subscribe(listener);

  for (const status of ['inactive', 'background', 'active']) addEventListener.mock.lastCall[1](status);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
