import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { usePressAction, type PressAction } from '@/hooks/usePressAction';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  /** May be async. Presses are ignored while it runs, and an error becomes a toast. */
  onPress: PressAction;
  style?: StyleProp<ViewStyle>;
  children: ReactNode | ((isRunning: boolean) => ReactNode);
}

/** The base of every control: a button role, pressed feedback and a guard against double taps. */
export function Touchable({ onPress, style, children, ...pressableProps }: TouchableProps): ReactElement {
  const { isRunning, runAction } = usePressAction(onPress);
  return (
    <Pressable
      role="button"
      aria-busy={isRunning}
      {...pressableProps}
      onPress={runAction}
      style={({ pressed }) => [style, pressed && styles.pressed, pressableProps.disabled && styles.disabled]}
    >
      {typeof children === 'function' ? children(isRunning) : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
