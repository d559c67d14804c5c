import { isBoundForCustomer } from '@sekka/core/rules/orders/orderSteps.js';
import { useTranslation } from 'react-i18next';
import { makeStyles } from '../../context/ThemeContext.js';
import { Card, Icon, Row, Text } from '../ui/index.js';

const ICONS = {
  callStore: { name: 'storefront', color: 'text' },
  callCustomer: { name: 'call', color: 'accentIcon' },
  whatsApp: { name: 'logo-whatsapp', color: 'success' },
  askForPin: { name: 'location', color: 'info' },
};

/** The ways to reach the people at this end of the trip. `contact` has a function for each that is possible. */
export function ContactTiles({ order, contact, dense }) {
  const { t } = useTranslation('delivery');
  const styles = useStyles();
  const ways = isBoundForCustomer(order)
    ? ['callCustomer', 'whatsApp', 'askForPin']
    : ['callStore', 'callCustomer', 'whatsApp'];
  return (
    <Row gap="sm" align="stretch">
      {ways
        .filter((way) => contact[way])
        .map((way) => (
          <Card
            key={way}
            aria-label={t(`contact.${way}`)}
            style={[styles.tile, dense && styles.dense]}
            onPress={contact[way]}
          >
            <Icon size={24} {...ICONS[way]} />
            <Text variant="tag" align="center" maxFontSizeMultiplier={1.2}>
              {t(`contact.${way}`)}
            </Text>
          </Card>
        ))}
    </Row>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.button,
  },
  dense: { gap: 0, paddingVertical: space.sm },
}));
