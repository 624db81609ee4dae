import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewProcessScreen } from '@/features/processes/NewProcessScreen';

export default function NewProcessRoute(): ReactElement {
  const { propertyId, unitId } = useLocalSearchParams<{ propertyId?: string; unitId?: string }>();
  return <NewProcessScreen propertyId={propertyId} unitId={unitId} />;
}
