import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

// A device that cannot buzz is no reason to interrupt the music.
const buzz = (style) => impactAsync(style).catch(() => {});

export const buzzForTap = () => buzz(ImpactFeedbackStyle.Light);

export const buzzForOne = () => buzz(ImpactFeedbackStyle.Heavy);
