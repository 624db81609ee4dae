import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { UserDetailScreen } from '@/features/users/UserDetailScreen';

export default function UserDetailRoute(): ReactElement {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return <UserDetailScreen userId={userId} />;
}
