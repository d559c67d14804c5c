import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext.js';
import { Icon } from './Icon.js';
import { IconTile } from './IconTile.js';
import { Column } from './Layout.js';
import { Hint, Text } from './Text.js';
import { Touchable } from './Touchable.js';

function Tick({ on, square }) {
  const styles = useStyles();
  return (
    <View style={[styles.tick, square && styles.square, on && styles.ticked]}>
      {on && <Icon name="checkmark-sharp" size={18} color="onAccent" />}
    </View>
  );
}

/** The rows of one question. */
export function ChoiceGroup({ label, ...props }) {
  return <Column role="radiogroup" aria-label={label} gap="sm" {...props} />;
}

export function ChoiceRow({ icon, label, hint, trailing, selected = false, disabled, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      style={[styles.row, styles.choice, selected && styles.selected, disabled && styles.unavailable, style]}
      {...props}
    >
      {icon && (
        <IconTile
          icon={icon}
          size={40}
          tone={selected ? 'accent' : 'neutral'}
          style={[styles.icon, disabled && styles.faded]}
        />
      )}
      <View style={styles.words}>
        <Text variant="bodyBold" color={disabled ? 'outline' : 'text'}>
          {label}
        </Text>
        <Hint>{hint}</Hint>
      </View>
      {trailing}
      {(selected || !disabled) && <Tick on={selected} />}
    </Touchable>
  );
}

export function Checkbox({ label, checked = false, trailing, onChange, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={[styles.row, style]}
      {...props}
    >
      <Tick square on={checked} />
      <Text style={styles.words}>{label}</Text>
      {trailing}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  row: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.md },
  choice: {
    minHeight: size.button,
    paddingHorizontal: space.gap,
    paddingVertical: 10,
    borderRadius: radius.panel,
    borderWidth: 2,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  unavailable: { backgroundColor: 'transparent' },
  icon: { backgroundColor: colors.card },
  faded: { opacity: 0.4 },
  words: { flex: 1 },
  tick: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  square: { borderRadius: 8 },
  ticked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
