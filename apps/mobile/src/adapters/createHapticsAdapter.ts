import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticPattern, Haptics } from '../services/haptics';

const PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export function createHapticsAdapter(): Haptics {
  return { playHaptic: (pattern) => void PLAYERS[pattern]().catch(() => undefined) };
}
