import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext.js';
import { Column, Row } from './Layout.js';
import { Dot } from './Pill.js';
import { Hint, Text } from './Text.js';

/** A trip from a dark dot to a haloed orange one. Each stop is `{ caption, title, text, trailing }`. */
export function RouteRail({ from, to, style }) {
  return (
    <View style={style}>
      <Stop {...from} />
      <Stop {...to} last />
    </View>
  );
}

function Stop({ caption, title, text, trailing, last }) {
  const styles = useStyles();
  return (
    <Row align="flex-start">
      <View style={styles.rail}>
        <View style={[styles.node, last && styles.halo]}>
          <Dot size={10} color={last ? 'accent' : 'text'} />
        </View>
        {!last && <View style={styles.line} />}
      </View>
      <Column grow gap="xxs" style={!last && styles.leg}>
        <Hint variant="tag">{caption}</Hint>
        <Text variant="bodyBold">{title}</Text>
        <Hint>{text}</Hint>
      </Column>
      {trailing}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  node: { width: 20, height: 20, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  halo: { backgroundColor: `${colors.accent}40` },
  line: { flex: 1, width: 2, marginBottom: space.xs, borderRadius: 1, backgroundColor: colors.track },
  leg: { paddingBottom: space.lg },
}));
