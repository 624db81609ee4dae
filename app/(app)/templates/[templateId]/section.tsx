import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SectionEditorScreen } from '@/features/templates/editors/SectionEditorScreen';

export default function SectionEditorRoute(): ReactElement {
  const params = useLocalSearchParams<{ templateId: string; starter?: string; sectionKey?: string }>();
  return <SectionEditorScreen {...params} />;
}
