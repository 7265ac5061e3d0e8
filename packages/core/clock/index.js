export * from './delay.js';
/*
 * A clock is { timeAt(atMs), isRunning() }: the time in the music at an instant
 * of performance.now(), and whether that time is moving on. The instant may be
 * a moment ago, such as a tap's timestamp.
 */

export * from './layers.js';
export * from './playerClock.js';
export * from './tapClock.js';
