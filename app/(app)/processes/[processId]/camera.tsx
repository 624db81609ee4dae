import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CameraScreen } from '@/features/capture/camera/CameraScreen';

export default function CameraRoute(): ReactElement {
  const { processId, fieldKey } = useLocalSearchParams<{ processId: string; fieldKey: string }>();
  return <CameraScreen processId={processId} fieldKey={fieldKey} />;
}
