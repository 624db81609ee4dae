import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PhotoEditorScreen } from '@/features/capture/editor/PhotoEditorScreen';

export default function PhotoEditorRoute(): ReactElement {
  const { processId, attachmentId } = useLocalSearchParams<{ processId: string; attachmentId: string }>();
  return <PhotoEditorScreen processId={processId} attachmentId={attachmentId} />;
}
