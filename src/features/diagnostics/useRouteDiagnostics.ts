import { useSegments } from 'expo-router';
import { useEffect } from 'react';

import { useSession } from '@/hooks/useSession';
import { useServices } from '@/services/ServicesContext';

import { installGlobalErrorHandler } from './installGlobalErrorHandler';

/** Reports uncaught errors, and keeps the route pattern of every error report current. */
export function useRouteDiagnostics(): void {
  const { diagnostics } = useServices();
  const { persistence } = useSession();
  // A segment is the name of a route file or of a group, such as `(tabs)`, never the value of a parameter.
  const segments: string[] = useSegments();
  const routePattern = `/${segments.filter((segment) => !segment.startsWith('(')).join('/')}`;

  useEffect(() => diagnostics.setRoutePattern(routePattern), [diagnostics, routePattern]);
  useEffect(() => installGlobalErrorHandler(diagnostics, persistence), [diagnostics, persistence]);
}
