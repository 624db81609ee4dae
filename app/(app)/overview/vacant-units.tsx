import type { ReactElement } from 'react';

import { VacantUnitsScreen } from '@/features/overview/VacantUnitsScreen';
import { RoleGate } from '@/features/shell/RoleGate';

export default function VacantUnitsRoute(): ReactElement {
  return (
    <RoleGate minimumRole="manager">
      <VacantUnitsScreen />
    </RoleGate>
  );
}
