import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { useAppSelector } from '@/hooks/useStore';
import { selectIsSignedIn } from '@/redux/selectors/session';
import { useTheme } from '@/theme';

import { usePendingPhotoRecovery } from '../capture/usePendingPhotoRecovery';
import { useRouteDiagnostics } from '../diagnostics/useRouteDiagnostics';
import { useDeferredSubmitRecovery } from '../rounds/useDeferredSubmitRecovery';
import { useRoundDraftCleanup } from '../rounds/useRoundDraftCleanup';
import { useScheduleGeneration } from '../schedules/useScheduleGeneration';
import { useTimerConflictResolution } from '../time/useTimerConflictResolution';

function useScreenOptions(): NativeStackNavigationOptions {
  return { headerShown: false, contentStyle: { backgroundColor: useTheme().colors.page } };
}

export function RootLayout(): ReactElement {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const hasSessionExpired = useAppSelector((state) => state.connection.lastOutcome === 'session_expired');
  useRouteDiagnostics();
  return (
    <>
      <StatusBar style="light" />
      <Stack screenOptions={useScreenOptions()}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn || hasSessionExpired}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
    </>
  );
}

export function SignedOutLayout(): ReactElement {
  return <Stack screenOptions={useScreenOptions()} />;
}

/** A component of its own, so that its store subscriptions never render the screens. */
function BackgroundTasks(): null {
  usePendingPhotoRecovery();
  useDeferredSubmitRecovery();
  useRoundDraftCleanup();
  useTimerConflictResolution();
  useScheduleGeneration();
  return null;
}

export function SignedInLayout(): ReactElement {
  return (
    <>
      <BackgroundTasks />
      <Stack screenOptions={useScreenOptions()} />
    </>
  );
}
