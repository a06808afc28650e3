import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

import type { HapticsService } from './types';

export const deviceHaptics: HapticsService = {
  playSelection: () => void selectionAsync(),
  playImpact: () => void impactAsync(ImpactFeedbackStyle.Light),
};
