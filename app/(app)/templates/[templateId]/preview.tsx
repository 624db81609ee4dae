import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TemplatePreviewScreen } from '@/features/templates/TemplatePreviewScreen';

export default function TemplatePreviewRoute(): ReactElement {
  const params = useLocalSearchParams<{ templateId: string; starter?: string }>();
  return <TemplatePreviewScreen {...params} />;
}
