import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SignatureScreen } from '@/features/capture/signature/SignatureScreen';

export default function SignatureRoute(): ReactElement {
  const { processId, valueKey } = useLocalSearchParams<{ processId: string; valueKey: string }>();
  return <SignatureScreen processId={processId} valueKey={valueKey} />;
}
