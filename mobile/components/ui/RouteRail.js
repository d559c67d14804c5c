import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext.js';
import { Column, Row } from './Layout.js';
import { Dot } from './Pill.js';
import { Hint, Text } from './Text.js';

/**
 * A trip from a dark dot to a haloed orange one. Each stop is `{ caption, time, title, text, trailing }`.
 * `dense` sets it smaller and shortens long texts, so that its height has a limit.
 */
export function RouteRail({ from, to, dense, style }) {
  return (
    <View style={style}>
      <Stop {...from} dense={dense} />
      <Stop {...to} dense={dense} last />
    </View>
  );
}

function Stop({ caption, time, title, text, trailing, dense, last }) {
  const styles = useStyles();
  const titleLines = last ? 4 : 1;
  return (
    <Row align="flex-start">
      <View style={styles.rail}>
        <View style={[styles.node, last && styles.halo]}>
          <Dot size={10} color={last ? 'accent' : 'text'} />
        </View>
        {!last && <View style={styles.line} />}
      </View>
      <Column grow gap="xxs" style={!last && (dense ? styles.shortLeg : styles.leg)}>
        <Row wrap justify="space-between" style={styles.captions}>
          <Hint variant="tag">{caption}</Hint>
          <Hint variant="tag" color="accentText">
            {time}
          </Hint>
        </Row>
        <Text variant={dense ? 'label' : 'bodyBold'} numberOfLines={dense ? titleLines : undefined}>
          {title}
        </Text>
        <Hint variant={dense ? 'caption' : 'small'} numberOfLines={dense ? 1 : undefined}>
          {text}
        </Hint>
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
  captions: { rowGap: 0, columnGap: space.sm },
  shortLeg: { paddingBottom: space.sm },
  leg: { paddingBottom: space.lg },
}));
