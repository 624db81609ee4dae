import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { UnitEditorScreen } from '@/features/properties/UnitEditorScreen';

export default function EditUnitRoute(): ReactElement {
  const { propertyId, unitId } = useLocalSearchParams<{ propertyId: string; unitId: string }>();
  return <UnitEditorScreen propertyId={propertyId} unitId={unitId} />;
}
