import { kmOutside } from '@sekka/core/rules/places/areaShape.js';
import { reachKm } from '@sekka/core/rules/places/travel.js';
import { useTranslation } from 'react-i18next';
import { useOpenLink } from '../../context/LinkContext.js';
import { useOwnArea } from '../../hooks/areas/useOwnArea.js';
import { useDueBooking, useIsOnShift } from '../../hooks/shifts/useBookings.js';
import { useShortages } from '../../hooks/shifts/useDemand.js';
import { useConfig } from '../../hooks/useAppData.js';
import { useAreaName } from '../../hooks/useAreaName.js';
import { MenuCard, MenuRow } from '../ui/index.js';

/** While the captain's own area is quiet and no shift holds them there, an area nearby that is short of captains. */
export function BusierArea({ captain }) {
  const own = useOwnArea();
  const isOnShift = useIsOnShift();
  const isShiftDue = Boolean(useDueBooking());
  const reach = reachKm(captain.vehicleType, useConfig());
  const mayMove = captain.status === 'approved' && captain.trainingPassed && !isOnShift && !isShiftDue;
  const { areas, isOwnAreaQuiet } = useShortages(mayMove);
  const nearby = own?.polygon && isOwnAreaQuiet && areas.find((area) => kmOutside(own.polygon, area) <= reach);
  return nearby ? <Suggestion {...nearby} /> : null;
}

function Suggestion({ areaId, waitingOrders }) {
  const { t } = useTranslation('areas');
  const openLink = useOpenLink();
  const area = useAreaName(areaId);
  if (!area) return null;
  return (
    <MenuCard>
      <MenuRow
        icon="flame"
        label={t('short.named', { area })}
        hint={t('short.waiting', { count: waitingOrders })}
        onPress={() => openLink({ to: 'areas' })}
      />
    </MenuCard>
  );
}
