import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FollowUpScreen } from '@/features/defects/FollowUpScreen';

export default function FollowUpRoute(): ReactElement {
  const { propertyId, unitId } = useLocalSearchParams<{ propertyId?: string; unitId?: string }>();
  return <FollowUpScreen propertyId={propertyId} unitId={unitId} />;
}
