import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Haptics } from '../haptics';

export function createDeviceHaptics(): Haptics {
  return {
    playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
    playError: () => void notificationAsync(NotificationFeedbackType.Error),
  };
}
