import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '@/services/system';

export const haptics: Haptics = {
  play(feedback) {
    if (feedback === 'selection') void selectionAsync();
    else
      void notificationAsync(
        feedback === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
      );
  },
};
