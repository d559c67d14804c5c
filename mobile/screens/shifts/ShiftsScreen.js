import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MyBookings } from '../../components/shifts/MyBookings.js';
import { ShiftCalendar } from '../../components/shifts/ShiftCalendar.js';
import { Header, Screen, SegmentedControl } from '../../components/ui/index.js';
import { useWeekdayDemand } from '../../hooks/shifts/useDemand.js';
import { useShiftCalendar } from '../../hooks/shifts/useShiftCalendar.js';
import { useLive } from '../../hooks/useAppData.js';
import { useAreaName } from '../../hooks/useAreaName.js';

const VIEWS = ['calendar', 'mine'];

export function ShiftsScreen({ navigation }) {
  const { t } = useTranslation('shifts');
  const [view, setView] = useState('calendar');
  const areaId = useLive((live) => live.captain.areaId);
  const areaName = useAreaName(areaId);
  const calendar = useShiftCalendar(areaId);
  const weekdays = useWeekdayDemand(areaId);
  const openBooking = ({ id }) => navigation.navigate('Booking', { id });

  const header = (
    <Header title={t('title')} subtitle={areaName}>
      <SegmentedControl
        label={t('title')}
        options={VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
        value={view}
        onChange={setView}
      />
    </Header>
  );

  return (
    <Screen inTabs header={header} scroll={view === 'calendar'} onRefresh={calendar.refresh}>
      {view === 'calendar' ? (
        <ShiftCalendar {...calendar} weekdays={weekdays} onOpen={openBooking} />
      ) : (
        <MyBookings onOpen={openBooking} onBrowse={() => setView('calendar')} />
      )}
    </Screen>
  );
}
