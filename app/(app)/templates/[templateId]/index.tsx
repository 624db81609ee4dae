import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TemplateBuilderScreen } from '@/features/templates/builder/TemplateBuilderScreen';

export default function TemplateBuilderRoute(): ReactElement {
  const params = useLocalSearchParams<{ templateId: string; starter?: string }>();
  return <TemplateBuilderScreen {...params} />;
}
