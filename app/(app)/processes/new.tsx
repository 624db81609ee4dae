import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewProcessScreen } from '@/features/processes/NewProcessScreen';

export default function NewProcessRoute(): ReactElement {
  const { propertyId, unitId, defectIds } = useLocalSearchParams<{
    propertyId?: string;
    unitId?: string;
    defectIds?: string;
  }>();
  return (
    <NewProcessScreen propertyId={propertyId} unitId={unitId} followUpDefectIds={defectIds?.split(',')} />
  );
}
