import { clamp } from '@unocho/core/numbers';
import { sectionSpan, songLengthMs } from '@unocho/core/songs';
import { Gradient } from '../../device/Gradient';

const HALF_GAP = 0.004;

/** A map as a thin line. One view, since a search redraws every row's. */
export const SectionStrip = ({ song, style }) => {
  const lengthMs = songLengthMs(song);
  const colors = [];
  const locations = [];
  for (const section of song.sections) {
    const { startMs, endMs } = sectionSpan(song, section);
    const from = clamp(startMs / lengthMs + HALF_GAP, 0, 1);
    const to = clamp(endMs / lengthMs - HALF_GAP, from, 1);
    const clear = `${section.color}00`;
    colors.push(clear, section.color, section.color, clear);
    locations.push(from, from, to, to);
  }
  return (
    <Gradient aria-hidden colors={colors} locations={locations} style={style} />
  );
};
