import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useFormat } from '../../context/FormatContext.js';
import { useTheme } from '../../context/ThemeContext.js';
import { DemandPill } from '../shifts/ShiftPills.js';
import { ChoiceRow, Pill } from '../ui/index.js';

/** An area, or a governorate that has none yet. Only an open area can be chosen. */
export function AreaRow({ place, demand, shortage, isPending, ...props }) {
  const { t } = useTranslation('areas');
  const { colors } = useTheme();
  const label = useFormat().localized(place);

  if (!place.open) {
    return <ChoiceRow disabled label={label} trailing={<Pill icon="time-outline" label={t('soon')} />} {...props} />;
  }
  const spinner = isPending && <ActivityIndicator aria-label={t('loading')} color={colors.accentIcon} />;
  const pill = shortage ? <Pill pulse tone="success" label={t('short.now')} /> : <DemandPill level={demand?.level} />;
  const hint = shortage && t('short.waiting', { count: shortage.waitingOrders });
  return <ChoiceRow label={label} hint={hint} trailing={spinner || pill} {...props} />;
}
