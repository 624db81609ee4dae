import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReportScreen } from '@/features/reports/ReportScreen';

export default function ReportRoute(): ReactElement {
  const { processId, action } = useLocalSearchParams<{ processId: string; action?: string }>();
  return <ReportScreen processId={processId} initialAction={action} />;
}
