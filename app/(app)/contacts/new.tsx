import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ContactEditorScreen } from '@/features/contacts/ContactEditorScreen';

export default function NewContactRoute(): ReactElement {
  const { propertyId, unitId } = useLocalSearchParams<{ propertyId?: string; unitId?: string }>();
  return <ContactEditorScreen propertyId={propertyId} unitId={unitId} />;
}
