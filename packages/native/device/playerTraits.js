/** How far the sound runs ahead of the position when it is time-stretched. */
export const stretchLeadMs = () => 0;

/** Whether sound may start without a press. */
export const mayAutoplay = () => true;
