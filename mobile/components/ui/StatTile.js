import { isValidElement } from 'react';
import { makeStyles, useTheme } from '../../context/ThemeContext.js';
import { Card } from './Card.js';
import { IconTile } from './IconTile.js';
import { Column } from './Layout.js';
import { Money, figureVariant } from './Money.js';
import { Hint, Text } from './Text.js';
import { tones } from './tones.js';

/** One figure, as `egp` or `value`. Tiles share a `Row` equally. `flat` is the tinted kind, for inside a card. */
export function StatTile({ icon, tone = 'accent', label, egp, value, hint, flat, style, ...props }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const tint = flat && [styles.flat, { backgroundColor: colors[tones[tone].wash] }];
  const figure = isValidElement(value) ? value : <Text variant="headline">{value}</Text>;
  return (
    <Card style={[styles.tile, tint, style]} {...props}>
      {icon && <IconTile icon={icon} tone={tone} size={36} style={flat && styles.iconOnTint} />}
      <Column gap="xxs">
        <Column justify="center" style={styles.figure}>
          {egp === undefined ? figure : <Money egp={egp} variant={figureVariant(egp)} />}
        </Column>
        <Text variant="small" color="quiet">
          {label}
        </Text>
        <Hint variant="caption">{hint}</Hint>
      </Column>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, font, radius, space }) => ({
  tile: { flex: 1, alignSelf: 'stretch', gap: space.sm },
  // A long figure is set smaller, and its label stays level with the next tile's.
  figure: { minHeight: font('headline').lineHeight },
  flat: { padding: space.md, borderRadius: radius.button, borderWidth: 0, boxShadow: 'none' },
  iconOnTint: { backgroundColor: colors.card },
}));
