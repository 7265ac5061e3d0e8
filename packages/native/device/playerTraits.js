/** How far the sound runs ahead of the position when it is time-stretched. */
export const stretchLeadMs = () => 0;

/** How much further out a player that has just started can seem than it is. */
export const FIRST_READING_ERROR_MS = 0;

/** Whether sound may start without a press. */
export const mayAutoplay = () => true;
