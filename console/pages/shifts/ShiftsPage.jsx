import { ActionIcon, Button } from '@mantine/core';
import { LIMITS } from '@sekka/core/rules/limits.js';
import { shiftDate } from '@sekka/core/rules/time.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoCalendarOutline, IoChevronBack, IoChevronForward, IoMapOutline } from 'react-icons/io5';
import { AreaSelect, EmptyState, LoadMore, PageHeader, Panel, QueryView } from '../../components/index.js';
import { useAreas, useFormat, useNow, usePagedQuery, useStaff, useUrlParam } from '../../hooks/index.js';
import { ShiftPanel } from './ShiftPanel.jsx';
import { WeekDialog } from './WeekDialog.jsx';
import { WeekGrid } from './WeekGrid.jsx';

function Week({ areaId, firstDate, onMove }) {
  const { t } = useTranslation('shifts');
  const format = useFormat();
  const [chosenId, choose] = useUrlParam('shift');
  const [from, to] = format.calendar.rangeOf(firstDate, 7).map((instant) => instant.toISOString());
  const shifts = usePagedQuery('opsListShifts', { query: { areaId, from, to, limit: LIMITS.pageRows } });
  const chosen = shifts.items.find(({ id }) => id === chosenId) ?? shifts.items[0];

  const arrow = (weeks, label, Icon) => (
    <ActionIcon key={label} variant="default" size="lg" aria-label={t(label)} onClick={() => onMove(weeks)}>
      <Icon size={18} className="mirrored" />
    </ActionIcon>
  );
  const grid = () =>
    chosen ? (
      <WeekGrid firstDate={firstDate} shifts={shifts.items} chosenId={chosen.id} onChoose={choose} />
    ) : (
      <EmptyState icon={IoCalendarOutline} title={t('empty.title')} text={t('empty.text')} />
    );

  return (
    <>
      <Panel
        title={format.dateRange(firstDate, shiftDate(firstDate, 6))}
        actions={[arrow(-1, 'weekBefore', IoChevronBack), arrow(1, 'weekAfter', IoChevronForward)]}
      >
        <QueryView query={shifts}>{grid}</QueryView>
        <LoadMore query={shifts} />
      </Panel>
      {chosen && <ShiftPanel shift={chosen} />}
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
  const mayPublish = useStaff().can('opsPublishShifts') && areaId && weeksAhead >= 0;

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
