import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext.js';
import { IconTile } from './IconTile.js';
import { Column, Row } from './Layout.js';
import { Hint, Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** With `onPress` the whole card is one button, so it should then hold no other. */
export function Card({ style, ...props }) {
  const styles = useStyles();
  const Surface = props.onPress ? Touchable : View;
  return <Surface style={[styles.card, style]} {...props} />;
}

/** The first line of a card: an icon tile, a title over its meta, and a pill or an amount at the end. */
export function CardHeading({ icon, tone, title, meta, trailing }) {
  const styles = useStyles();
  return (
    <Row>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Row grow wrap gap="xs">
        <Column gap="xxs" style={styles.titles}>
          <Text variant="strong">{title}</Text>
          <Hint>{meta}</Hint>
        </Column>
        {trailing}
      </Row>
    </Row>
  );
}

/** A section set into a card or a sheet. */
export function Inset({ title, style, children, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.inset, style]} {...props}>
      {Boolean(title) && (
        <Text role="heading" aria-level={3} variant="tag" color="quiet">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, lift, radius, space }) => ({
  card: { ...lift, gap: space.gap, padding: space.lg, borderRadius: radius.card, backgroundColor: colors.card },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 112 },
  inset: {
    gap: space.sm,
    padding: space.gap,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.inset,
  },
}));
