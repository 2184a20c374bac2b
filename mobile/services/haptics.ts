import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const FEELS = {
  press: () => impactAsync(ImpactFeedbackStyle.Light),
  select: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
} satisfies Record<string, () => Promise<void>>;

export function haptic(feel: keyof typeof FEELS): void {
  void FEELS[feel]();
}
