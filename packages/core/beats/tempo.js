export const MIN_BPM = 60;
export const MAX_BPM = 220;

export const beatMsOf = (bpm) => 60_000 / bpm;

export const bpmOf = (beatMs) => 60_000 / beatMs;

export const isTempoInRange = (bpm) => bpm >= MIN_BPM && bpm <= MAX_BPM;
