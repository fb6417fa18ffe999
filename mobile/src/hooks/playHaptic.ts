import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  key: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  destructive: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  // Rejects on a device without a vibration motor.
  HAPTIC_EFFECTS[effect]().catch(() => {});
}
