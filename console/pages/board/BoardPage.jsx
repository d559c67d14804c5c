import { Badge, Button, Grid, Group, SimpleGrid } from '@mantine/core';
import { SECOND } from '@sekka/core/rules/time.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoAlertCircle, IoBicycle, IoMapOutline, IoNavigate, IoSearch, IoWarning } from 'react-icons/io5';
import { Navigate } from 'react-router';
import { AreaSelect, EmptyState, PageHeader, Panel, QueryView, StatTile } from '../../components/index.js';
import { useApiQuery, useAreas, useOpen, useUrlParam } from '../../hooks/index.js';
import { BoardLists } from './BoardLists.jsx';
import { BoardMap } from './BoardMap.jsx';

// Positions send no frames to staff, so the board also reads at about the pace at which they change.
const LIVE = { refreshOn: ['order_changed', 'alert'], refetchInterval: 5 * SECOND };
const MOST_SHORTCUTS = 8;

/** The areas where most is going on, those in trouble first. */
function BusyAreas({ summaries, chosen, onChoose }) {
  const { areaName } = useAreas();
  return summaries.slice(0, MOST_SHORTCUTS).map(({ areaId, searching, active, stuck, emergencies }) => (
    <Button
      key={areaId}
      size="sm"
      color="neutral"
      variant={areaId === chosen ? 'filled' : 'default'}
      aria-pressed={areaId === chosen}
      onClick={() => onChoose(areaId)}
      rightSection={
        stuck + emergencies ? (
          <Badge color="danger" px={7} leftSection={<IoWarning />}>
            {stuck + emergencies}
          </Badge>
        ) : (
          <Badge px={7}>{searching + active}</Badge>
        )
      }
    >
      {areaName(areaId)}
    </Button>
  ));
}

function AreaBoard({ board }) {
  const { t } = useTranslation('board');
  const [pointedAt, setPointedAt] = useState(null);
  const { captains, orders } = board;
  const free = captains.filter(({ availability, silent }) => availability === 'online' && !silent).length;
  const searching = orders.filter(({ captainId }) => !captainId).length;
  const stuck = orders.filter(({ stuckAt }) => stuckAt).length;

  return (
    <>
      <SimpleGrid cols={{ base: 2, md: 4 }}>
        <StatTile icon={IoBicycle} tone="success" label={t('free')}>
          {free}
        </StatTile>
        <StatTile icon={IoNavigate} tone="info" label={t('onTheRoad')}>
          {orders.length - searching}
        </StatTile>
        <StatTile icon={IoSearch} tone="warning" label={t('orderStatus.offered')}>
          {searching}
        </StatTile>
        <StatTile icon={IoAlertCircle} tone={stuck ? 'danger' : 'neutral'} label={t('stuck')}>
          {stuck}
        </StatTile>
      </SimpleGrid>
      <Grid>
        <Grid.Col span={{ base: 12, md: 5.5 }}>
          <BoardLists board={board} onPoint={setPointedAt} />
        </Grid.Col>
        <Grid.Col span={{ base: 12, md: 6.5 }}>
          <BoardMap board={board} pointedAt={pointedAt} />
        </Grid.Col>
      </Grid>
    </>
  );
}

/** Opens on the area in most need, and then stays there while the others change. */
function FirstArea({ summary }) {
  const { t } = useTranslation('board');
  const { query } = useAreas();

  function choose(busiest, areas) {
    const id = busiest?.areaId ?? areas.find(({ open }) => open)?.id;
    if (id) return <Navigate to={`?area=${id}`} replace />;
    return (
      <Panel>
        <EmptyState icon={IoMapOutline} title={t('noAreas.title')} text={t('noAreas.text')} />
      </Panel>
    );
  }

  return (
    <QueryView query={summary}>
      {({ items }) => <QueryView query={query}>{(areas) => choose(items[0], areas)}</QueryView>}
    </QueryView>
  );
}

export function Page() {
  const { t } = useTranslation('board');
  const open = useOpen();
  const [id, setId] = useUrlParam('area');
  const summary = useApiQuery('opsGetBoardSummary', {}, LIVE);
  const board = useApiQuery('opsGetBoard', { params: { id } }, { ...LIVE, enabled: Boolean(id) });
  const summaries = summary.data?.items ?? [];

  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')}>
        <AreaSelect radius="xl" allowDeselect={false} value={id} onChange={setId} />
        <Button leftSection={<IoAdd size={20} />} disabled={!id} onClick={() => open(`/orders/new?area=${id}`)}>
          {t('orders:create.title')}
        </Button>
      </PageHeader>
      {summaries.some(({ areaId }) => areaId !== id) && (
        <Group role="group" aria-label={t('busyAreas')} gap="xs">
          <BusyAreas summaries={summaries} chosen={id} onChoose={setId} />
        </Group>
      )}
      {id ? (
        <QueryView query={board}>{(data) => <AreaBoard board={data} />}</QueryView>
      ) : (
        <FirstArea summary={summary} />
      )}
    </>
  );
}
