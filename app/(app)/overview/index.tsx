import type { ReactElement } from 'react';

import { OverviewScreen } from '@/features/overview/OverviewScreen';
import { RoleGate } from '@/features/shell/RoleGate';

export default function OverviewRoute(): ReactElement {
  return (
    <RoleGate minimumRole="manager">
      <OverviewScreen />
    </RoleGate>
  );
}
