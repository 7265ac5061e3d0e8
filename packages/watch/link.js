// Only iOS has a watch face so far.
export const openWatchLink = () => undefined;
