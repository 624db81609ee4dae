import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { ConfirmationProvider } from '@/components/ConfirmationProvider';
import { ModalPortalHost } from '@/components/ModalPortal';
import { ToastHost } from '@/components/ToastHost';
import { SessionContext } from '@/hooks/useSession';
import { useAppSelector } from '@/hooks/useStore';
import { DEFAULT_SETTINGS } from '@/redux/settingsSlice';
import { FONT_FILES } from '@/theme/textStyles';

import { CrashBoundary } from '../diagnostics/CrashBoundary';
import { AppearanceProvider } from './AppearanceProvider';
import { LaunchScreen } from './LaunchScreen';
import { useOpenSession } from './useOpenSession';

function SessionInterface({ children }: { children: ReactNode }): ReactElement {
  return (
    <AppearanceProvider preferences={useAppSelector((state) => state.settings.preferences)}>
      <CrashBoundary>
        <ModalPortalHost>
          <ConfirmationProvider>
            {/* A second host, so that a sheet can ask for a confirmation and lies below its dialog. */}
            <ModalPortalHost>{children}</ModalPortalHost>
          </ConfirmationProvider>
        </ModalPortalHost>
        <ToastHost />
      </CrashBoundary>
    </AppearanceProvider>
  );
}

/** Renders `children` once the fonts are loaded and the local database is open. */
export function SessionGate({ children }: { children: ReactNode }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });
  const { sessionState, generation, reopenSession } = useOpenSession();
  const areFontsSettled = areFontsLoaded || fontError !== null;
  const isLaunched = areFontsSettled && sessionState.status !== 'opening';

  useEffect(() => {
    if (isLaunched) hideSplashScreen();
  }, [isLaunched]);

  if (!areFontsSettled) return null;
  if (sessionState.status !== 'open') {
    return (
      <AppearanceProvider preferences={DEFAULT_SETTINGS.preferences}>
        <LaunchScreen sessionState={sessionState} onRetry={reopenSession} />
      </AppearanceProvider>
    );
  }
  return (
    <SessionContext key={generation} value={sessionState.session}>
      <StoreProvider store={sessionState.session.store}>
        <SessionInterface>{children}</SessionInterface>
      </StoreProvider>
    </SessionContext>
  );
}
