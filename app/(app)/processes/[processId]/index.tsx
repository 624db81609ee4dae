import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProcessDetailScreen } from '@/features/processes/ProcessDetailScreen';

export default function ProcessDetailRoute(): ReactElement {
  const { processId } = useLocalSearchParams<{ processId: string }>();
  return <ProcessDetailScreen processId={processId} />;
}
