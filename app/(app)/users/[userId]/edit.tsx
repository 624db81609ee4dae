import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditUserScreen } from '@/features/users/EditUserScreen';

export default function EditUserRoute(): ReactElement {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return <EditUserScreen userId={userId} />;
}
