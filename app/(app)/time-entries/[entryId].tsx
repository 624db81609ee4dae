import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditTimeEntryScreen } from '@/features/time/TimeEntryScreens';

export default function EditTimeEntryRoute(): ReactElement {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  return <EditTimeEntryScreen key={entryId} entryId={entryId} />;
}
