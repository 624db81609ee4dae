import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ContactEmailScreen } from '@/features/messages/ContactEmailScreen';

export default function ContactEmailRoute(): ReactElement {
  const { processId } = useLocalSearchParams<{ processId: string }>();
  return <ContactEmailScreen processId={processId} />;
}
