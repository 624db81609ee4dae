import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { logQuerySchema } from '@/domain/overview/propertyLog';

import { NotFoundScreen } from '../../shell/NotFoundScreen';
import { RoleGate } from '../../shell/RoleGate';
import { LogQueryScreen } from './LogQueryScreen';
import { LogScreen } from './LogScreen';

export function LogQueryRoute(): ReactElement {
  const { propertyId } = useLocalSearchParams<{ propertyId?: string }>();
  return (
    <RoleGate minimumRole="manager">
      <LogQueryScreen propertyId={propertyId} />
    </RoleGate>
  );
}

export function LogEntriesRoute(): ReactElement {
  const query = logQuerySchema.safeParse(useLocalSearchParams()).data;
  if (!query) return <NotFoundScreen />;
  return (
    <RoleGate minimumRole="manager">
      <LogScreen key={JSON.stringify(query)} query={query} />
    </RoleGate>
  );
}
