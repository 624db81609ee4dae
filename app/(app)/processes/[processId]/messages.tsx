import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ThreadScreen } from '@/features/messages/ThreadScreen';

export default function ThreadRoute(): ReactElement {
  const { processId } = useLocalSearchParams<{ processId: string }>();
  return <ThreadScreen processId={processId} />;
}
