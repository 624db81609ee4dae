import { Appearance } from 'react-native';

import type { SystemServices } from '@/services/system';

export const setColorScheme: SystemServices['setColorScheme'] = (appearance) =>
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
