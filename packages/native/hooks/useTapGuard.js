import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

const styles = StyleSheet.create({ guarded: { pointerEvents: 'none' } });

/** A style that ignores touches for the first `guardMs` after mounting. */
export const useTapGuard = (guardMs) => {
  const [isGuarded, setGuarded] = useState(guardMs > 0);
  useEffect(() => {
    const timer = setTimeout(() => setGuarded(false), guardMs);
    return () => clearTimeout(timer);
  }, [guardMs]);
  return isGuarded && styles.guarded;
};
