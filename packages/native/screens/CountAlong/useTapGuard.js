import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCountAlong } from '../../stores/countAlongState';

const GUARD_MS = 700;

const styles = StyleSheet.create({ guarded: { pointerEvents: 'none' } });

/**
 * A style that ignores touches for a moment. A link song's controls appear
 * under the finger that tapped the 1, and that finger may tap the 2 as well.
 */
export const useTapGuard = () => {
  const [isGuarded, setGuarded] = useState(
    useCountAlong.getState().via === 'link',
  );
  useEffect(() => {
    const timer = setTimeout(() => setGuarded(false), GUARD_MS);
    return () => clearTimeout(timer);
  }, []);
  return isGuarded && styles.guarded;
};
