import { useState } from 'react';
import { IoTerminal } from 'react-icons/io5';
import { SEED_AREAS } from '../../backend/seeds/areas.js';
import { sampleOrder } from '../../simulators/sampleOrder.js';
import { Action, Card, copy } from '../controls.jsx';
import { usePhone } from '../phoneLink.js';
import { useAreaOf, useServer } from '../server.js';

function CurlExample({ area, platformKey }) {
  const [order, setOrder] = useState(() => sampleOrder({ area }));
  const command = [
    `curl ${location.origin}/platform/orders`,
    `-H 'Authorization: Bearer ${platformKey}'`,
    `-H 'Content-Type: application/json'`,
    `-d '${JSON.stringify(order, null, 2)}'`,
  ].join(' \\\n  ');

  function copyAndRenew() {
    // A new sample is made after each copy, because posting the same externalId again would create no new order.
    setOrder(sampleOrder({ area }));
    return copy(command);
  }

  return (
    <>
      <pre tabIndex={0}>{command}</pre>
      <div className="chips">
        <Action run={copyAndRenew}>Copy the command</Action>
        <Action run={() => copy(platformKey)}>Copy the key</Action>
      </div>
    </>
  );
}

export function PlatformCard() {
  const area = useAreaOf(usePhone().captain) ?? SEED_AREAS[0];
  const platformKey = useServer('/dev/logins')?.platformKey;
  return (
    <Card icon={IoTerminal} title="Platform API">
      {platformKey && <CurlExample key={area.nameEn} area={area} platformKey={platformKey} />}
    </Card>
  );
}
