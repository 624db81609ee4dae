import { Appearance } from 'react-native';

import { setColorScheme } from './setColorScheme';

test.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'unspecified'],
] as const)('the appearance %s sets the native color scheme %s', (appearance, expectedScheme) => {
  const setNativeScheme = jest.spyOn(Appearance, 'setColorScheme');

  setColorScheme(appearance);

  expect(setNativeScheme).toHaveBeenLastCalledWith(expectedScheme);
});
