import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FieldEditorScreen } from '@/features/templates/editors/FieldEditorScreen';

export default function FieldEditorRoute(): ReactElement {
  const params = useLocalSearchParams<{
    templateId: string;
    starter?: string;
    sectionKey: string;
    fieldKey?: string;
    type?: string;
  }>();
  return <FieldEditorScreen {...params} />;
}
