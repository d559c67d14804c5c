import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext.js';
import { Badge } from './Badge.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** Two or three views of a page. Each option is `{ value, label, count }`. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={[styles.bar, style]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              <Text variant="label" color={selected ? 'text' : 'quiet'} align="center" style={styles.label}>
                {option.label}
              </Text>
              <Badge count={option.count} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, dark, radius, shadow, size, space }) => ({
  bar: { flexDirection: 'row', borderRadius: radius.panel, backgroundColor: colors.page },
  target: { flexGrow: 1, flexShrink: 1, minWidth: '28%', minHeight: size.target, padding: space.xs },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.xs,
    borderRadius: radius.field,
  },
  selected: { backgroundColor: dark ? colors.track : colors.card, boxShadow: shadow.raised },
  label: { flexShrink: 1 },
}));
