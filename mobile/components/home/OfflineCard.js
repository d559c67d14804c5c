import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { useOpenLink } from '../../context/LinkContext.js';
import { useOwnArea } from '../../hooks/areas/useOwnArea.js';
import { useGoOnline } from '../../hooks/home/useGoOnline.js';
import { useDueBooking } from '../../hooks/shifts/useBookings.js';
import { useCheckIn } from '../../hooks/shifts/useShiftActions.js';
import { Button } from '../ui/index.js';
import { GoOnlineDisc, RestingDisc } from './Discs.js';
import { WorkCardFrame } from './WorkCardFrame.js';

function situationOf({ status, trainingPassed }, { hasNetwork, area, isShiftDue }) {
  if (status === 'suspended') return 'suspended';
  if (!trainingPassed) return 'untrained';
  if (!hasNetwork) return 'noNetwork';
  if (area?.open === false) return 'areaClosed';
  return isShiftDue ? 'shiftDue' : 'ready';
}

/** While a booked shift's check-in is open, the button checks in as well. */
export function OfflineCard({ captain, hasNetwork }) {
  const { t } = useTranslation('home');
  const format = useFormat();
  const openLink = useOpenLink();
  const area = useOwnArea();
  const due = useDueBooking();
  const goOnline = useGoOnline();
  const checkIn = useCheckIn(due);
  const situation = situationOf(captain, { hasNetwork, area, isShiftDue: due?.shift.areaId === captain.areaId });
  const action = { ready: { busy: goOnline.isPending, onPress: () => goOnline.mutate() }, shiftDue: checkIn }[
    situation
  ];
  const toggle = <GoOnlineDisc label={t('goOnline')} disabled={!action} {...action} />;

  return (
    <WorkCardFrame
      status={t('status.offline')}
      figure={hasNetwork ? toggle : <RestingDisc icon="cloud-offline" />}
      title={t(`offline.${situation}.title`, { area: area && format.localized(area) })}
      text={t(`offline.${situation}.text`)}
      remedy={
        situation === 'areaClosed' && (
          <Button compact label={t('changeArea')} onPress={() => openLink({ to: 'areas' })} />
        )
      }
    />
  );
}
