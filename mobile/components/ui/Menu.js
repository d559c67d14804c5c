import { Children } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext.js';
import { Badge } from './Badge.js';
import { Card } from './Card.js';
import { Icon } from './Icon.js';
import { IconTile } from './IconTile.js';
import { Column } from './Layout.js';
import { SectionTitle } from './SectionTitle.js';
import { Hint, Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A card of rows with a line between each two. */
export function MenuCard({ title, children }) {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {Boolean(title) && <SectionTitle title={title} />}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Card>
    </Column>
  );
}

/** With `onPress` it ends in a chevron, unless it has a `trailing` of its own. */
export function MenuRow({ icon, tone = 'accent', label, hint, value, count, trailing, ...props }) {
  const styles = useStyles();
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface style={styles.row} {...props}>
      {icon && <IconTile icon={icon} tone={tone} size={40} />}
      <View style={styles.words}>
        <View style={styles.firstLine}>
          <Text variant="bodyBold" color={tone === 'danger' ? 'danger' : 'text'}>
            {label}
          </Text>
          <Hint>{value}</Hint>
        </View>
        <Hint>{hint}</Hint>
      </View>
      <Badge count={count} />
      {trailing ?? (props.onPress && <Icon name="chevron-forward" size={18} color="outline" />)}
    </Surface>
  );
}

/** The whole row is the switch, so its knob is only drawn. */
export function SwitchRow({ checked = false, onChange, ...props }) {
  const styles = useStyles();
  const knob = (
    <View style={[styles.track, checked && styles.trackOn]}>
      <View style={styles.knob}>{checked && <Icon name="checkmark-sharp" size={16} />}</View>
    </View>
  );
  return <MenuRow role="switch" aria-checked={checked} trailing={knob} onPress={() => onChange(!checked)} {...props} />;
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  card: { gap: 0, paddingVertical: space.xs },
  divided: { borderTopWidth: 1, borderTopColor: colors.fill },
  row: { minHeight: size.button, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  words: { flex: 1 },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  track: {
    width: 52,
    padding: 3,
    alignItems: 'flex-start',
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  knob: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
