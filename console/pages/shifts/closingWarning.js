import { i18n } from '../../services/language.js';
import { api } from '../../services/api.js';

/** What closing an area does to its shifts, in words for the question that is asked first. Empty if it has none. */
export async function closingWarning(areaId) {
  const impact = await api.opsGetClosingImpact({ query: { areaId } }).catch(() => null);
  if (!impact) return i18n.t('shifts:closing.uncounted');
  const sentences = [impact.shifts && 'calledOff', impact.onShift && 'paidNow'].filter(Boolean);
  return sentences.map((key) => i18n.t(`shifts:closing.${key}`, impact)).join(' ');
}
