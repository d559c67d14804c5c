import { calendarFromOffsets } from '@sekka/core/rules/time.js';
import { useConfig } from './server.js';

const inCairo = (options) => new Intl.DateTimeFormat('en-GB', { timeZone: 'Africa/Cairo', ...options });
const TIME = inCairo({ timeStyle: 'short' });
const DATE = inCairo({ weekday: 'long', day: 'numeric', month: 'long' });

/** The server's clock, which the panel can move. Undefined until it is known. */
export function useCairo() {
  const config = useConfig();
  if (!config) return undefined;
  const now = new Date(config.serverTime);
  return { now, time: TIME.format(now), date: DATE.format(now), calendar: calendarFromOffsets(config.cairoOffsets) };
}
