import { Alert, Text } from '@mantine/core';
import { dropOf, storeOf } from '@sekka/core/rules/orders/orderSteps.js';
import { SECOND } from '@sekka/core/rules/time.js';
import { useTranslation } from 'react-i18next';
import { IoFlag, IoNavigate } from 'react-icons/io5';
import { Line, Outline, Pin } from '../../components/map/Layers.jsx';
import { OutlineMap } from '../../components/map/OutlineMap.jsx';
import { useAreaShape, useFormat } from '../../hooks/index.js';
import { RoutePins } from './RoutePins.jsx';
import { useMeters } from './useMeters.js';

function TrailMap({ order }) {
  const { t } = useTranslation('orders');
  const shape = useAreaShape(order.areaId);
  const { trail, captainPosition, captainName } = order;
  const [store, drop] = [storeOf(order), !order.customerErasedAt && dropOf(order)];
  return (
    <OutlineMap label={t('trail')} points={[store, drop, ...trail, captainPosition].filter(Boolean)} height={300}>
      <Outline shape={shape} />
      <Line through={trail} />
      <RoutePins store={store} drop={drop} />
      {captainPosition && <Pin at={captainPosition} icon={IoNavigate} color="info" name={captainName} pulse />}
    </OutlineMap>
  );
}

/** Why an order has a flag. An order that was flagged before details were kept shows the flag's name alone. */
function FlagReason({ flag, details }) {
  const { t } = useTranslation('orders');
  const format = useFormat();
  const inWords = {
    step: (step) => t(`timeline.steps.${step}`),
    vehicleType: (type) => t(`vehicle.${type}`),
    seconds: (seconds) => format.countdown(seconds * SECOND),
    meters: useMeters(),
    km: format.km,
    at: format.time,
    minutes: format.minutes,
    expectedEgp: format.money,
    confirmedEgp: format.money,
  };
  const values = Object.entries(details ?? {}).map(([name, value]) => [name, inWords[name]?.(value) ?? value]);
  return (
    <Text size="sm">
      <b>{t(`flags.${flag}`)}</b>
      {details && `: ${t(`flagReasons.${flag}`, Object.fromEntries(values))}`}
    </Text>
  );
}

/** Where the captain went, with the reason for each of the order's flags beside it. */
export const OrderTrail = ({ order }) => (
  <>
    {order.flags.length > 0 && (
      <Alert role="note" color="warning" icon={<IoFlag size={20} />}>
        {order.flags.map((flag) => (
          <FlagReason key={flag} flag={flag} details={order.flagDetails[flag]} />
        ))}
      </Alert>
    )}
    <TrailMap order={order} />
  </>
);
