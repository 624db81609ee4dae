import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { UnitEditorScreen } from '@/features/properties/UnitEditorScreen';

export default function NewUnitRoute(): ReactElement {
  const { propertyId } = useLocalSearchParams<{ propertyId: string }>();
  return <UnitEditorScreen propertyId={propertyId} />;
}
