import { sumEgp } from '@sekka/core/rules/money.js';
import { dropOf, isBeforePickup, isBoundForCustomer } from '@sekka/core/rules/orders/orderSteps.js';
import { useState } from 'react';
import { IoFlash } from 'react-icons/io5';
import { moved } from '../../simulators/geometry.js';
import { Action, Card } from '../controls.jsx';
import { usePhone } from '../phoneLink.js';
import { callAsPlatform, callAsStaff } from '../server.js';
import { moveClock } from './ClockCard.jsx';

const revise = ({ id }, changes) => callAsPlatform('patch', `/platform/orders/${id}`, changes);

function changeAddress(order) {
  const { lat, lng } = moved(dropOf(order), 1, 0);
  return revise(order, {
    dropLat: lat,
    dropLng: lng,
    dropAddress: `${order.revision + 16} شارع الطيران، الدور 5`,
    distanceKm: Math.round(order.distanceKm * 10 + 10) / 10,
    earningEgp: sumEgp([order.earningEgp, 6]),
  });
}

/** What can befall the order in hand. */
const MISHAPS = {
  'Wait 16 minutes': {
    when: ({ status }) => status === 'at_store',
    cause: () => moveClock({ advanceSeconds: 16 * 60 }),
  },
  'Change the address': { when: ({ closedAt }) => !closedAt, cause: changeAddress },
  'Raise the cash': {
    when: ({ closedAt }) => !closedAt,
    cause: (order) => revise(order, { cashToCollectEgp: sumEgp([order.cashToCollectEgp, 20]) }),
  },
  'Cancel my order': {
    when: ({ cancelledAt }) => !cancelledAt,
    cause: ({ id }) => callAsPlatform('post', `/platform/orders/${id}/cancel`, { reason: 'customer_changed_mind' }),
  },
  'Take it off me': { when: isBeforePickup, cause: ({ id }) => callAsStaff('post', `/ops/orders/${id}/release`, {}) },
  'Send it back': { when: isBoundForCustomer, cause: ({ id }) => callAsStaff('post', `/ops/orders/${id}/return`, {}) },
};

export function MyOrderCard() {
  const { captain, order } = usePhone();
  const [latest, setLatest] = useState(order);
  if (order && order !== latest) setLatest(order);
  const hasEnded = Boolean(captain && latest && !order);

  async function tip() {
    await callAsPlatform('post', `/platform/orders/${latest.id}/tip`, { amountEgp: 15 });
    return `Tipped 15 EGP on ${latest.externalId}.`;
  }

  async function correct() {
    const correction = { type: 'earning', amountEgp: 12, note: 'فرق مسافة', orderId: latest.id };
    await callAsStaff('post', `/ops/captains/${captain.id}/adjustments`, correction);
    return `Added 12 EGP to ${latest.externalId}.`;
  }

  return (
    <Card icon={IoFlash} title="Exceptions" aside={latest?.externalId}>
      <div className="chips">
        {Object.entries(MISHAPS).map(([label, { when, cause }]) => (
          <Action key={label} disabled={!order || !when(order)} run={() => cause(order)}>
            {label}
          </Action>
        ))}
        <Action disabled={!hasEnded} run={tip}>
          Tip my last order
        </Action>
        <Action disabled={!hasEnded} run={correct}>
          Correct its pay
        </Action>
      </div>
    </Card>
  );
}
