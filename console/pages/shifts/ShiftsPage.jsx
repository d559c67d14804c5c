import { ActionIcon, Alert, Button } from '@mantine/core';
import { callOffBlocker } from '@sekka/core/rules/shifts/shifts.js';
import { shiftDate } from '@sekka/core/rules/time.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoCalendarOutline, IoChevronBack, IoChevronForward, IoMapOutline } from 'react-icons/io5';
import { AreaSelect, EmptyState, PageHeader, Panel, QueryView } from '../../components/index.js';
import { useAreas, useFormat, useNow, useStaff, useUrlParam } from '../../hooks/index.js';
import { CallOffDialog } from './CallOffDialog.jsx';
import { ShiftPanel } from './ShiftPanel.jsx';
import { useWeekShifts } from './useWeekShifts.js';
import { WeekDialog } from './WeekDialog.jsx';
import { WeekGrid } from './WeekGrid.jsx';

function Week({ areaId, firstDate, onMove }) {
  const { t } = useTranslation('shifts');
  const format = useFormat();
  const [chosenId, choose] = useUrlParam('shift');
  const [isCallingOff, setCallingOff] = useState(false);
  const now = useNow();
  const query = useWeekShifts(areaId, firstDate);
  const shifts = query.data ?? [];
  const chosen = shifts.find(({ id }) => id === chosenId) ?? shifts[0];
  const withdrawable = shifts.filter((shift) => !callOffBlocker(shift, now));

  const callOff = useStaff().can('opsCancelShifts') && withdrawable.length > 1 && (
    <Button key="callOff" variant="default" onClick={() => setCallingOff(true)}>
      {t('callOff.several')}
    </Button>
  );
  const arrow = (weeks, label, Icon) => (
    <ActionIcon key={label} variant="default" size="lg" aria-label={t(label)} onClick={() => onMove(weeks)}>
      <Icon size={18} className="mirrored" />
    </ActionIcon>
  );
  const grid = () =>
    chosen ? (
      <WeekGrid firstDate={firstDate} shifts={shifts} chosenId={chosen.id} onChoose={choose} />
    ) : (
      <EmptyState icon={IoCalendarOutline} title={t('empty.title')} text={t('empty.text')} />
    );

  return (
    <>
      <Panel
        title={format.dateRange(firstDate, shiftDate(firstDate, 6))}
        actions={[callOff, arrow(-1, 'weekBefore', IoChevronBack), arrow(1, 'weekAfter', IoChevronForward)]}
      >
        <QueryView query={query}>{grid}</QueryView>
      </Panel>
      {chosen && <ShiftPanel shift={chosen} />}
      {isCallingOff && <CallOffDialog shifts={withdrawable} onClose={() => setCallingOff(false)} />}
    </>
  );
}

export function Page() {
  const { t } = useTranslation('shifts');
  const { calendar } = useFormat();
  const { query, areas, areaName } = useAreas();
  const [areaId, setAreaId] = useUrlParam('area', areas.find(({ open }) => open)?.id);
  const [week, setWeek] = useUrlParam('week', '0');
  const [isPublishing, setPublishing] = useState(false);
  const weeksAhead = Math.trunc(week) || 0;
  const firstDate = shiftDate(calendar.dateOf(useNow()), 7 * weeksAhead);
  const isClosed = areas.some(({ id, open }) => id === areaId && !open);
  const mayPublish = useStaff().can('opsPublishShifts') && areaId && !isClosed && weeksAhead >= 0;

  const content = () =>
    areaId ? (
      <Week areaId={areaId} firstDate={firstDate} onMove={(weeks) => setWeek(String(weeksAhead + weeks))} />
    ) : (
      <EmptyState icon={IoMapOutline} title={t('noArea')} />
    );

  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')}>
        <AreaSelect value={areaId} onChange={setAreaId} allowDeselect={false} />
        {mayPublish && (
          <Button leftSection={<IoAdd size={20} />} onClick={() => setPublishing(true)}>
            {t('week.open')}
          </Button>
        )}
      </PageHeader>
      {isClosed && <Alert color="warning">{t('areaClosed')}</Alert>}
      <QueryView query={query}>{content}</QueryView>
      {isPublishing && (
        <WeekDialog
          areaId={areaId}
          areaName={areaName(areaId)}
          firstDate={firstDate}
          onClose={() => setPublishing(false)}
        />
      )}
    </>
  );
}
