import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { UnitListScreen } from '@/features/properties/UnitListScreen';

export default function UnitListRoute(): ReactElement {
  const { propertyId } = useLocalSearchParams<{ propertyId: string }>();
  return <UnitListScreen propertyId={propertyId} />;
}
