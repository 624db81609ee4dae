import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PropertyDetailScreen } from '@/features/properties/PropertyDetailScreen';

export default function PropertyDetailRoute(): ReactElement {
  const { propertyId } = useLocalSearchParams<{ propertyId: string }>();
  return <PropertyDetailScreen propertyId={propertyId} />;
}
