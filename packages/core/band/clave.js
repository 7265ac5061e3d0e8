import { GROOVES } from './grooves.js';
import { notesOf } from './notes.js';

export const CLAVE_DIRECTIONS = ['2-3', '3-2'];
export const CLAVE_TYPES = ['son', 'rumba'];

export const hasClave = (dance) => Boolean(GROOVES[dance].claveDirection);

/** The dance's own clave, or salsa's for a dance that has none. */
export const usualClave = (dance) => {
  const { claveDirection, claveType } =
    GROOVES[hasClave(dance) ? dance : 'salsa'];
  return { claveDirection, claveType };
};

/** The beats of an eight, from 0, on which a clave strikes. */
export const claveBeats = ({ claveDirection, claveType }) =>
  notesOf({ dance: 'salsa', parts: ['clave'], claveDirection, claveType }).map(
    ({ beat }) => beat,
  );
