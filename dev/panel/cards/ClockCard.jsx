import { DAY, HOUR, MINUTE, SECOND, shiftDate, weekdayOf } from '@sekka/core/rules/time.js';
import { IoTime } from 'react-icons/io5';
import { Action, Card } from '../controls.jsx';
import { leaveAndReturn } from '../phoneLink.js';
import { call } from '../server.js';
import { useCairo } from '../useCairo.js';

const STEPS = { '+1 min': MINUTE, '+10 min': 10 * MINUTE, '+1 hour': HOUR, '+1 day': DAY };

export const moveClock = (body) => call('post', '/dev/clock', { ...body, keepPositions: true }).then(leaveAndReturn);

function noonOnNextSunday({ calendar, now }) {
  const today = calendar.dateOf(now);
  return calendar.instantAt(shiftDate(today, 7 - weekdayOf(today)), 12);
}

export function ClockCard() {
  const cairo = useCairo();
  return (
    <Card icon={IoTime} title="Clock" aside={cairo && `${cairo.date}, ${cairo.time}`}>
      <div className="chips narrow">
        {Object.entries(STEPS).map(([label, ms]) => (
          <Action key={label} run={() => moveClock({ advanceSeconds: ms / SECOND })}>
            {label}
          </Action>
        ))}
      </div>
      <Action disabled={!cairo} run={() => moveClock({ now: noonOnNextSunday(cairo) })}>
        To next Sunday, after the payout
      </Action>
    </Card>
  );
}
