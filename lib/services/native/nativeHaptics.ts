import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { HapticsService } from '@/lib/services/deviceServices';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export const nativeHaptics: HapticsService = {
  playFeedback: (kind) => void notificationAsync(FEEDBACK_TYPES[kind]),
};
