import { IoBagHandle } from 'react-icons/io5';
import { sampleOrder } from '../../simulators/sampleOrder.js';
import { Action, Card, inWords, Switch } from '../controls.jsx';
import { usePhone } from '../phoneLink.js';
import { call, callAsPlatform, useAreaOf, useServer } from '../server.js';

const CODE = '4827';
const SIMULATORS = { orderFeed: 'Orders arrive by themselves', supportAgent: 'Support answers by itself' };

export function OrdersCard() {
  const { captain, order, position } = usePhone();
  const area = useAreaOf(captain);
  const switches = useServer('/dev/simulators') ?? {};

  async function send(payment, fields) {
    const body = { ...sampleOrder({ area, position, payment }), ...fields };
    const { externalId } = await callAsPlatform('post', '/platform/orders', body);
    return captain.availability === 'online'
      ? `Sent ${externalId}.`
      : `${externalId} waits until you are online and free.`;
  }

  const sendWithCode = async () => `${await send('cash', { deliveryCode: CODE })} The customer’s code is ${CODE}.`;

  return (
    <Card icon={IoBagHandle} title="Orders" aside={order && inWords(order.status)}>
      <Action look="main" disabled={!area} run={() => send('cash')}>
        Send me an order
      </Action>
      <div className="chips">
        <Action disabled={!area} run={() => send('prepaid')}>
          Send a prepaid one
        </Action>
        <Action disabled={!area} run={() => send('collect')}>
          Send a collect-only one
        </Action>
      </div>
      <Action disabled={!area} run={sendWithCode}>
        Send one with a delivery code
      </Action>
      {Object.entries(switches).map(([name, on]) => (
        <Switch
          key={name}
          label={SIMULATORS[name] ?? inWords(name)}
          on={on}
          set={(value) => call('patch', '/dev/simulators', { [name]: value })}
        />
      ))}
    </Card>
  );
}
