import type { ReactElement } from 'react';

import { ReviewScreen } from '@/features/overview/review/ReviewScreen';
import { RoleGate } from '@/features/shell/RoleGate';

export default function ReviewRoute(): ReactElement {
  return (
    <RoleGate minimumRole="manager">
      <ReviewScreen />
    </RoleGate>
  );
}
