import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ContactListScreen } from '@/features/contacts/ContactListScreen';

export default function ContactListRoute(): ReactElement {
  const { propertyId, unitId } = useLocalSearchParams<{ propertyId?: string; unitId?: string }>();
  return <ContactListScreen propertyId={propertyId} unitId={unitId} />;
}
