import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditProcessScreen } from '@/features/processes/EditProcessScreen';

export default function EditProcessRoute(): ReactElement {
  const { processId } = useLocalSearchParams<{ processId: string }>();
  return <EditProcessScreen processId={processId} />;
}
