import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FormScreen } from '@/features/forms/FormScreen';

export default function FormRoute(): ReactElement {
  const { processId, focus } = useLocalSearchParams<{ processId: string; focus?: string }>();
  return <FormScreen processId={processId} startsAtErrors={focus === 'errors'} />;
}
