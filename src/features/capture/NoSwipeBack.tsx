import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

const SCREEN_OPTIONS = { gestureEnabled: false };

/** Turns off the iOS back gesture on a screen where the user drags or draws. */
export function NoSwipeBack(): ReactElement {
  return <Stack.Screen options={SCREEN_OPTIONS} />;
}
