import { IoNavigate } from 'react-icons/io5';
import { isInside, outsideOf } from '../../simulators/geometry.js';
import { Action, Card, Choice } from '../controls.jsx';
import { setPhone, usePhone } from '../phoneLink.js';
import { useAreaOf } from '../server.js';

const FIXES = { good: 'Good', weak: 'Weak: 3 km wide', mocked: 'From a mock app' };

export function PositionCard() {
  const { captain, order, position, fix } = usePhone();
  const area = useAreaOf(captain);

  // Null is the middle of the area, and undefined a place that does not exist yet.
  const places = {
    'To the store': order ? { lat: order.storeLat, lng: order.storeLng } : undefined,
    'To the customer': order ? { lat: order.dropLat, lng: order.dropLng } : undefined,
    'Into my area': area && null,
    'Out of my area': area && outsideOf(area.polygon),
  };
  const side = area && (!position || isInside(position, area.polygon) ? 'In' : 'Outside');

  return (
    <Card icon={IoNavigate} title="Move me" aside={area && `${side} ${area.nameEn}`}>
      <div className="chips">
        {Object.entries(places).map(([label, place]) => (
          <Action
            key={label}
            disabled={place === undefined}
            aria-current={JSON.stringify(place) === JSON.stringify(position)}
            run={() => setPhone({ position: place })}
          >
            {label}
          </Action>
        ))}
      </div>
      <Choice label="The fix is" value={fix} options={FIXES} set={(chosen) => setPhone({ fix: chosen })} />
    </Card>
  );
}
