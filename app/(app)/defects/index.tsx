import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DefectListScreen } from '@/features/defects/DefectListScreen';

export default function DefectListRoute(): ReactElement {
  const { propertyId, unitId } = useLocalSearchParams<{ propertyId?: string; unitId?: string }>();
  return <DefectListScreen propertyId={propertyId} unitId={unitId} />;
}
