import type { ReactElement } from 'react';

import { OverdueScreen } from '@/features/overview/OverdueScreen';
import { RoleGate } from '@/features/shell/RoleGate';

export default function OverdueRoute(): ReactElement {
  return (
    <RoleGate minimumRole="manager">
      <OverdueScreen />
    </RoleGate>
  );
}
