import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SETTLE_MS = 700;

/** Takes no touch for a moment after it appears, so a tap meant for what was there before cannot land on it. */
export function TapGuard({ children }) {
  const [isSettled, setIsSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSettled(true), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View style={isSettled ? styles.settled : styles.settling}>{children}</View>;
}

const styles = StyleSheet.create({ settled: { pointerEvents: 'auto' }, settling: { pointerEvents: 'box-only' } });
