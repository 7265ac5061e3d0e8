/** A time in a song, as 3:07. */
export const formatTime = (ms) => {
  const seconds = Math.floor(Math.max(0, ms) / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
};

/** Facts on one line, leaving out those that are missing. */
export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');

/** A step as +10, −10 or 0. `size` replaces the digits. */
export const formatSigned = (value, size = Math.abs(value)) =>
  `${['−', '', '+'][Math.sign(value) + 1]}${size}`;
