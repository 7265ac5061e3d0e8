import { Platform } from 'react-native';

/** For a view that moves on every frame: a browser gives it a layer of its own. */
export const MOVING = Platform.select({ web: { willChange: 'transform' } });
