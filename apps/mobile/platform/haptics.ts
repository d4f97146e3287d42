import * as Haptics from 'expo-haptics';

/** A device without a vibration motor rejects, which is no reason to fail a press. */
const play = (feedback: Promise<void>): void => void feedback.catch(() => undefined);

export const haptics = {
  press: (): void => play(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  select: (): void => play(Haptics.selectionAsync()),
  success: (): void => play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  error: (): void => play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
