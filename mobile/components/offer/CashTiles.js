import { useTranslation } from 'react-i18next';
import { makeStyles, useTheme } from '../../context/ThemeContext.js';
import { Column, figureVariant, Icon, Money, Row, Text, tones } from '../ui/index.js';

function Tile({ icon, tone, label, egp, dense }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { color, wash } = tones[tone];
  const paint = { backgroundColor: colors[wash], borderColor: `${colors[color]}29` };
  return (
    <Column grow style={[styles.tile, dense && styles.dense, paint]}>
      <Row gap="xs">
        <Icon name={icon} size={14} color={color} />
        <Text variant={dense ? 'tag' : 'label'} color={color} style={styles.label}>
          {label}
        </Text>
      </Row>
      <Money egp={egp} variant={figureVariant(egp, dense)} />
    </Column>
  );
}

/** The cash that the captain lays out at the store, and collects at the door. */
export function CashTiles({ order, dense }) {
  const { t } = useTranslation('offer');
  return (
    <Row gap="sm" align="stretch">
      <Tile icon="storefront" tone="warning" label={t('payStore')} egp={order.cashToStoreEgp} dense={dense} />
      <Tile icon="cash" tone="success" label={t('collect')} egp={order.cashToCollectEgp} dense={dense} />
    </Row>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  tile: {
    justifyContent: 'space-between',
    gap: space.xxs,
    padding: space.gap,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  dense: { gap: 0, paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.panel },
  label: { flexShrink: 1 },
}));
