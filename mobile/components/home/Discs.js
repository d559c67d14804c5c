import { ActivityIndicator, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { makeStyles, useTheme } from '../../context/ThemeContext.js';
import { Icon, Touchable, useMotion } from '../ui/index.js';

/** What stands in the middle of Home's main card. */

const circle = (size) => ({
  width: size,
  height: size,
  borderRadius: size / 2,
  alignItems: 'center',
  justifyContent: 'center',
});

/** Its halo is part of the target. */
export function GoOnlineDisc({ label, busy, disabled, onPress }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.outerHalo, disabled && styles.noHalo]}
      onPress={onPress}
    >
      <View style={[styles.innerHalo, disabled && styles.noHalo]}>
        <View style={disabled ? styles.resting : styles.glowing}>
          {busy ? (
            <ActivityIndicator aria-hidden size="large" color={colors.onAccent} />
          ) : (
            <Icon
              name={disabled ? 'lock-closed' : 'power'}
              size={disabled ? 32 : 40}
              color={disabled ? 'outline' : 'onAccent'}
            />
          )}
        </View>
      </View>
    </Touchable>
  );
}

export function RestingDisc({ icon, color }) {
  return (
    <View style={useStyles().resting}>
      <Icon name={icon} size={34} color={color} />
    </View>
  );
}

/** The captain on the map, with the search going out from them. */
export function Beacon() {
  const { motion } = useTheme();
  const styles = useStyles();
  const pulse = useMotion('pulse');
  return (
    <View style={styles.range}>
      {pulse &&
        [0, motion.pulse].map((animationDelay) => (
          <Animated.View
            key={animationDelay}
            style={[styles.ripple, pulse, { animationDelay, animationDuration: 2 * motion.pulse }]}
          />
        ))}
      <View style={styles.nearRange}>
        <View style={styles.beacon}>
          <Icon name="navigate" size={24} color="onAccent" />
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, lift }) => ({
  outerHalo: { ...circle(144), backgroundColor: `${colors.accent}1A` },
  innerHalo: { ...circle(112), backgroundColor: `${colors.accent}2E` },
  noHalo: { backgroundColor: 'transparent' },
  glowing: { ...circle(80), backgroundColor: colors.accent, boxShadow: `0 6px 26px ${colors.accent}99` },
  resting: { ...circle(80), ...lift, backgroundColor: colors.card },
  range: { ...circle(156), borderWidth: 1, borderColor: `${colors.accent}40` },
  nearRange: {
    ...circle(104),
    borderWidth: 1,
    borderColor: `${colors.accent}73`,
    backgroundColor: `${colors.accent}1F`,
  },
  ripple: { ...circle(72), position: 'absolute', opacity: 0, backgroundColor: colors.accent },
  beacon: { ...circle(52), borderWidth: 3, borderColor: colors.onHero, backgroundColor: colors.accent },
}));
