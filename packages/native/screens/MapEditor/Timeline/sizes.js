export const RULER_HEIGHT = 30;
export const LANE_HEIGHT = 56;
