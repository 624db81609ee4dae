import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useTheme } from '@/theme';
import type { IconName } from '@/theme/appearances';

import type { ForegroundColor } from './AppText';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export function Icon({ name, size = 20, color = 'secondaryText' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
