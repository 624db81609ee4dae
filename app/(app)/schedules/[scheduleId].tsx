import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ScheduleEditorScreen } from '@/features/schedules/ScheduleEditorScreen';

export default function ScheduleEditorRoute(): ReactElement {
  const { scheduleId } = useLocalSearchParams<{ scheduleId: string }>();
  return <ScheduleEditorScreen scheduleId={scheduleId} />;
}
