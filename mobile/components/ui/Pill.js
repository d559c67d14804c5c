import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { makeStyles, useTheme } from '../../context/ThemeContext.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { tones } from './tones.js';
import { useMotion } from './useMotion.js';

/** `pulse` marks something that is going on now. */
export function Dot({ color = 'accent', size = 8, pulse }) {
  const { colors } = useTheme();
  const ripple = useMotion('pulse');
  const disc = { borderRadius: size / 2, backgroundColor: colors[color] };
  return (
    <View style={[disc, { width: size, height: size }]}>
      {pulse && <Animated.View style={[StyleSheet.absoluteFill, disc, ripple]} />}
    </View>
  );
}

/** A status in a word or two, after a dot or an icon. */
export function Pill({ label, tone = 'neutral', icon, pulse, style }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { color, wash } = tones[tone];
  return (
    <View style={[styles.hug, style]}>
      <View style={[styles.pill, { backgroundColor: colors[wash] }]}>
        {icon ? <Icon name={icon} size={14} color={color} /> : <Dot color={color} size={7} pulse={pulse} />}
        <Text variant="tag" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  hug: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
}));
