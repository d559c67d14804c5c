import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MyBookings } from '../../components/shifts/MyBookings.js';
import { ShiftCalendar } from '../../components/shifts/ShiftCalendar.js';
import { Header, Screen, SegmentedControl, TextLink } from '../../components/ui/index.js';
import { makeStyles } from '../../context/ThemeContext.js';
import { useWeekdayDemand } from '../../hooks/shifts/useDemand.js';
import { useShiftCalendar } from '../../hooks/shifts/useShiftCalendar.js';
import { useLive } from '../../hooks/useAppData.js';
import { useAreaName } from '../../hooks/useAreaName.js';

const VIEWS = ['calendar', 'mine'];

export function ShiftsScreen({ navigation }) {
  const { t } = useTranslation('shifts');
  const styles = useStyles();
  const [view, setView] = useState('calendar');
  const areaId = useLive((live) => live.captain.areaId);
  const areaName = useAreaName(areaId);
  const calendar = useShiftCalendar(areaId);
  const weekdays = useWeekdayDemand(areaId);
  const openBooking = ({ id }) => navigation.navigate('Booking', { id });

  const header = (
    <Header
      title={t('title')}
      trailing={
        areaName && (
          <TextLink
            icon="location"
            label={areaName}
            style={styles.area}
            onPress={() => navigation.navigate('AreaPicker')}
          />
        )
      }
    >
      <SegmentedControl
        label={t('title')}
        options={VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
        value={view}
        onChange={setView}
      />
    </Header>
  );

  return (
    <Screen
      inTabs
      header={header}
      scroll={view === 'calendar'}
      contentStyle={view === 'calendar' && styles.calendar}
      onRefresh={calendar.refresh}
    >
      {view === 'calendar' ? (
        <ShiftCalendar {...calendar} weekdays={weekdays} onOpen={openBooking} />
      ) : (
        <MyBookings onOpen={openBooking} onBrowse={() => setView('calendar')} />
      )}
    </Screen>
  );
}

const useStyles = makeStyles(() => ({
  area: { maxWidth: '45%' },
  calendar: { gap: 10, paddingTop: 10 },
}));
