import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

export const haptics = {
  signalSelection: () => selectionAsync(),
  signalImpact: () => impactAsync(ImpactFeedbackStyle.Medium),
};
