import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RoundScreen } from '@/features/rounds/RoundScreen';

export default function RoundRoute(): ReactElement {
  const { roundId } = useLocalSearchParams<{ roundId: string }>();
  return <RoundScreen roundId={roundId} />;
}
