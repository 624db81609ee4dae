import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DefectDetailScreen } from '@/features/defects/DefectDetailScreen';

export default function DefectDetailRoute(): ReactElement {
  const { defectId } = useLocalSearchParams<{ defectId: string }>();
  return <DefectDetailScreen defectId={defectId} />;
}
