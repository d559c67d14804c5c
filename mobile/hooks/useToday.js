import { useFormat } from '../context/FormatContext.js';
import { useServerTime } from './useCountdown.js';

/** Cairo's date on the server's clock, as 'YYYY-MM-DD'. */
export const useToday = () => useServerTime(useFormat().calendar.dateOf);
