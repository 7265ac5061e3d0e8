const WITHIN_MS = 350;
const WITHIN_POINTS = 24;

let last = {};

/** Given every press, tells whether it is the second half of a double one. */
export const endsDoublePress = ({ timestamp, pageX, pageY }) => {
  const isSecond =
    timestamp - last.timestamp < WITHIN_MS &&
    Math.hypot(pageX - last.pageX, pageY - last.pageY) < WITHIN_POINTS;
  last = isSecond ? {} : { timestamp, pageX, pageY };
  return isSecond;
};
