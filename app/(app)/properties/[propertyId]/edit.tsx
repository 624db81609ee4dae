import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PropertyEditorScreen } from '@/features/properties/PropertyEditorScreen';

export default function EditPropertyRoute(): ReactElement {
  const { propertyId } = useLocalSearchParams<{ propertyId: string }>();
  return <PropertyEditorScreen propertyId={propertyId} />;
}
