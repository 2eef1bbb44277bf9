import {notificationAsync, NotificationFeedbackType, selectionAsync} from 'expo-haptics';
import {runDetached} from '../../services/log';
import type {HapticKind, Haptics} from '../haptics';

const PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const phoneHaptics: Haptics = {
  play: kind => runDetached('haptic_failed', PLAYERS[kind]()),
};
