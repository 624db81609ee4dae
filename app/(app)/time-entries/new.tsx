import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewTimeEntryScreen } from '@/features/time/TimeEntryScreens';

export default function NewTimeEntryRoute(): ReactElement {
  const { date, processId } = useLocalSearchParams<{ date?: string; processId?: string }>();
  return <NewTimeEntryScreen date={date} processId={processId} />;
}
