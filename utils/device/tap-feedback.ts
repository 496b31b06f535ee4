import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playTapFeedback(): void {
  // A phone without a vibration motor rejects; the tap itself has still worked.
  impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined);
}
