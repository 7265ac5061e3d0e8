import { digest } from 'expo-crypto';

export const sha256Of = async (bytes) =>
  Array.from(new Uint8Array(await digest('SHA-256', bytes)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
