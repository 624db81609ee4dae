import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentProps, ComponentType, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SessionGate } from '@/features/shell/SessionGate';
import type { Services } from '@/services';
import { ServicesContext } from '@/services/ServicesContext';

type RouteContext = ComponentProps<typeof ExpoRoot>['context'];

/** `routeContext` is a parameter because only Metro implements `require.context`. */
export function createApp(
  services: Services,
  routeContext: RouteContext = require.context('../app'),
): ComponentType {
  void preventAutoHideAsync();
  return function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <SessionGate>
                <ExpoRoot context={routeContext} />
              </SessionGate>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ServicesContext>
    );
  };
}
