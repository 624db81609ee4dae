import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ContactEditorScreen } from '@/features/contacts/ContactEditorScreen';

export default function EditContactRoute(): ReactElement {
  const { contactId } = useLocalSearchParams<{ contactId: string }>();
  return <ContactEditorScreen contactId={contactId} />;
}
