import { requireOptionalNativeModule } from 'expo';

/**
 * On Android, expo-audio plays on through the speaker when headphones are
 * pulled, so modules/headphones tells us. Elsewhere the player pauses itself.
 */
export const onHeadphonesPulled = (listener) =>
  requireOptionalNativeModule('Headphones')?.addListener('onPulled', listener);
