import { isActive } from '@sekka/core/rules/orders/orderSteps.js';
import { useFormat } from '../../context/FormatContext.js';
import { makeStyles } from '../../context/ThemeContext.js';
import { countedAt } from '../../hooks/trips/useTrips.js';
import { keptEgpOf } from '../../services/delivery/cash.js';
import { Card, DashedRule, Icon, Money, Row, Text } from '../ui/index.js';
import { TripHeading } from './TripHeading.js';

export function TripCard({ order, onPress }) {
  const format = useFormat();
  const styles = useStyles();
  return (
    <Card onPress={onPress}>
      <TripHeading order={order} meta={`${format.time(countedAt(order))} · ${format.km(order.distanceKm)}`} />
      <DashedRule />
      <Row gap="sm">
        <Icon name="location" size={16} color="accentIcon" />
        <Text variant="small" color="quiet" numberOfLines={1} style={styles.address}>
          {order.dropAddress}
        </Text>
        <Money egp={keptEgpOf(order)} color={order.paidEgp && !isActive(order) ? undefined : 'quiet'} />
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(() => ({
  address: { flex: 1 },
}));
