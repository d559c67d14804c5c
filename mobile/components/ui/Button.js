import { ActivityIndicator } from 'react-native';
import { makeStyles, useTheme } from '../../context/ThemeContext.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const VARIANTS = {
  accent: { fill: 'accent', ink: 'onAccent' },
  second: { fill: 'second', ink: 'onSecond' },
  quiet: { fill: 'track', ink: 'text' },
  soft: { fill: 'fill', ink: 'text' },
  danger: { fill: 'danger', ink: 'onSecond' },
};

export const buttonColors = (variant, disabled) => (disabled ? { fill: 'track', ink: 'outline' } : VARIANTS[variant]);

/** While `busy` it keeps its label and takes no second tap. */
export function Button({ label, icon, variant = 'accent', compact, pill, grow, busy, disabled, style, ...props }) {
  const { colors, dark } = useTheme();
  const styles = useStyles();
  const { fill, ink } = buttonColors(variant, disabled && !busy);
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={Boolean(disabled || busy)}
      style={[
        styles.button,
        { backgroundColor: colors[fill] },
        fill === 'accent' && !compact && !dark && styles.glow,
        compact && styles.compact,
        pill && styles.pill,
        grow && styles.grow,
        style,
      ]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Text variant={compact ? 'label' : 'strong'} color={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ radius, shadow, size, space }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.button,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  glow: { boxShadow: shadow.glow },
  compact: {
    minHeight: size.target,
    minWidth: size.target * 2,
    paddingHorizontal: space.lg,
    borderRadius: radius.panel,
  },
  pill: { borderRadius: radius.pill },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
}));
