import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

// Feedback is a nicety: a device that can't give it must not fail the action. Browsers get none.
function feedback(play: () => Promise<void>): () => void {
  return () => {
    if (Platform.OS !== 'web') Promise.resolve(play()).catch(() => undefined);
  };
}

export const haptics = {
  select: feedback(() => Haptics.selectionAsync()),
  impact: feedback(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  success: feedback(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  error: feedback(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
