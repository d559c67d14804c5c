import { ActivityIndicator, View } from 'react-native';
import { makeStyles, useTheme } from '../../context/ThemeContext.js';
import { Icon, Touchable } from '../ui/index.js';

const circle = (size) => ({
  width: size,
  height: size,
  borderRadius: size / 2,
  alignItems: 'center',
  justifyContent: 'center',
});

/** The round button for going online. The halo around it can be tapped too. */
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

export function RestingDisc({ icon }) {
  return (
    <View style={useStyles().resting}>
      <Icon name={icon} size={34} color="outline" />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  outerHalo: { ...circle(112), backgroundColor: `${colors.accent}1A` },
  innerHalo: { ...circle(96), backgroundColor: `${colors.accent}2E` },
  noHalo: { backgroundColor: 'transparent' },
  glowing: { ...circle(80), backgroundColor: colors.accent, boxShadow: `0 6px 26px ${colors.accent}99` },
  resting: { ...circle(80), backgroundColor: colors.fill },
}));
