import { AndroidHaptics, impactAsync, ImpactFeedbackStyle, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import type { Haptics } from '@/services/live';

export const haptics: Haptics = {
  tick() {
    // On Android an impact would need the permission to vibrate, and a key's feedback needs none.
    const felt =
      Platform.OS === 'android'
        ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
        : impactAsync(ImpactFeedbackStyle.Light);
    felt.catch(() => undefined);
  },
};
