import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReviewScreen } from '@/features/overview/review/ReviewScreen';
import { RoleGate } from '@/features/shell/RoleGate';

export default function ReviewRoute(): ReactElement {
  const { roundId } = useLocalSearchParams<{ roundId?: string }>();
  return (
    <RoleGate minimumRole="manager">
      <ReviewScreen roundId={roundId} />
    </RoleGate>
  );
}
