import { SECOND } from '@sekka/core/rules/time.js';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext.js';

const STROKE = 8;
const Arc = Animated.createAnimatedComponent(Circle);

/** A ring that empties as `seconds` falls from `total`. It glides through each second, and its children sit inside. */
export function CountdownRing({ seconds, total, label, size, color = 'accent', children }) {
  const { colors } = useTheme();
  const radius = (size - STROKE) / 2;
  const length = 2 * Math.PI * radius;
  const share = useSharedValue(Math.min(1, seconds / total));

  useEffect(() => {
    const next = Math.min(1, Math.max(0, seconds - 1) / total);
    share.set(withTiming(next, { duration: SECOND, easing: Easing.linear }));
  }, [seconds, share, total]);

  const arc = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - share.get()) }));
  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth: STROKE };

  return (
    <View accessible role="timer" aria-label={label} style={[styles.ring, { width: size, height: size }]}>
      <View style={[StyleSheet.absoluteFill, styles.fromTheTop]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.outline} strokeOpacity={0.25} />
          <Arc {...circle} stroke={colors[color]} strokeLinecap="round" strokeDasharray={length} animatedProps={arc} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  fromTheTop: { transform: [{ rotate: '-90deg' }] },
});
