import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../Layout';

const STRAY_TAP_MS = 600;

const styles = StyleSheet.create({ deaf: { pointerEvents: 'none' } });

/** For buttons that appear where a pad was, under a thumb that is still going. */
export const AfterTapping = ({ children }) => {
  const [isSettled, setIsSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSettled(true), STRAY_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Column style={!isSettled && styles.deaf}>{children}</Column>;
};
