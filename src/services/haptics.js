import * as Haptics from 'expo-haptics';

export function playLightHaptic() {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

export function playAlertHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
}
