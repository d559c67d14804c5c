import { ScrollView } from 'react-native';
import { makeStyles, useTheme } from '../../context/ThemeContext.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * A strip of choices that scrolls sideways. Each option is `{ value, label, icon }`. One with a `caption` is a tall
 * chip, as in a strip of days, and may have a `mark` after its label and a `spoken` name.
 * `bleed` is the parent's gutter, which the strip runs under to reach the screen's edges.
 */
export function Chips({ label, options, value, onChange, bleed = 'xl' }) {
  const { space } = useTheme();
  const styles = useStyles();
  const gutter = space[bleed] ?? 0;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, { marginHorizontal: -gutter }]}
      contentContainerStyle={{ gap: space.sm, paddingHorizontal: gutter }}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          {...option}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

function Chip({ label, icon, caption, mark, spoken, selected, onPress }) {
  const styles = useStyles();
  const ink = selected ? 'onSecond' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={spoken}
      onPress={onPress}
      style={[styles.chip, caption && styles.tall, selected && styles.selected]}
    >
      {Boolean(caption) && (
        <Text variant="tag" color={selected ? ink : 'quiet'}>
          {caption}
        </Text>
      )}
      <Row gap={caption ? 'xs' : 'sm'}>
        {icon && <Icon name={icon} size={18} color={ink} />}
        <Text variant={caption ? 'strong' : 'label'} color={ink}>
          {label}
        </Text>
        {mark}
      </Row>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  chip: {
    minWidth: 60,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.card,
  },
  tall: { paddingHorizontal: 10, paddingVertical: space.xs, borderRadius: radius.panel },
  selected: { borderColor: colors.second, backgroundColor: colors.second },
}));
