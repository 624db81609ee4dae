import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SiteHistoryScreen } from '@/features/properties/SiteHistoryScreen';

export default function SiteHistoryRoute(): ReactElement {
  const { propertyId, unitId } = useLocalSearchParams<{ propertyId: string; unitId?: string }>();
  return <SiteHistoryScreen propertyId={propertyId} unitId={unitId} />;
}
