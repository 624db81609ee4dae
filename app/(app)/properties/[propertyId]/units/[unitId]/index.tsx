import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { UnitDetailScreen } from '@/features/properties/UnitDetailScreen';

export default function UnitDetailRoute(): ReactElement {
  const { propertyId, unitId } = useLocalSearchParams<{ propertyId: string; unitId: string }>();
  return <UnitDetailScreen propertyId={propertyId} unitId={unitId} />;
}
