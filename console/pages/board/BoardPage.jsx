import { Badge, Button, Group, ScrollArea, SimpleGrid, Stack, Text } from '@mantine/core';
import { SECOND } from '@sekka/core/rules/time.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoMapOutline, IoWarning } from 'react-icons/io5';
import { Navigate } from 'react-router';
import { AreaSelect, EmptyState, PageHeader, Panel, QueryView } from '../../components/index.js';
import { useApiQuery, useAreas, useOpen, useUrlParam } from '../../hooks/index.js';
import classes from './board.module.css';
import { BoardLists } from './BoardLists.jsx';
import { BoardMap } from './BoardMap.jsx';

const ALL = 'all';
const MOST_SHORTCUTS = 8;
// Positions send no frames to staff, so a board also reads at about the pace at which they change.
const POLL_MS = 5 * SECOND;

/** One area's board follows that area's orders at once. The whole country's would never rest, so it only polls. */
function useBoard(id) {
  const isAll = id === ALL;
  const live = { refreshOn: ['order_changed', 'alert'], refreshIf: ({ areaId }) => areaId === id };
  return useApiQuery(isAll ? 'opsGetWholeBoard' : 'opsGetBoard', isAll ? {} : { params: { id } }, {
    ...live,
    refetchInterval: POLL_MS,
    enabled: Boolean(id),
  });
}

function Shortcut({ id, chosen, onChoose, ...props }) {
  return (
    <Button
      size="sm"
      color="neutral"
      variant={id === chosen ? 'filled' : 'default'}
      aria-pressed={id === chosen}
      onClick={() => onChoose(id)}
      {...props}
    />
  );
}

/** Shortcuts to the whole country and to the busiest areas. Areas with orders in trouble come first. */
function BusyAreas({ summaries, ...choice }) {
  const { t } = useTranslation('board');
  const { areaName } = useAreas();
  const badgeOf = ({ searching, active, stuck, emergencies }) =>
    stuck + emergencies ? (
      <Badge color="danger" px={7} leftSection={<IoWarning />}>
        {stuck + emergencies}
      </Badge>
    ) : (
      <Badge px={7}>{searching + active}</Badge>
    );
  return (
    <ScrollArea scrollbars="x" type="auto" scrollbarSize={6} offsetScrollbars="present">
      <Group role="group" aria-label={t('busyAreas')} gap="xs" wrap="nowrap" w="max-content">
        <Shortcut id={ALL} {...choice}>
          {t('allAreas')}
        </Shortcut>
        {summaries.slice(0, MOST_SHORTCUTS).map((summary) => (
          <Shortcut key={summary.areaId} id={summary.areaId} rightSection={badgeOf(summary)} {...choice}>
            {areaName(summary.areaId)}
          </Shortcut>
        ))}
      </Group>
    </ScrollArea>
  );
}

const COUNTS = { free: 'free', active: 'onTheRoad', searching: 'orderStatus.offered', stuck: 'stuck' };

function Counts({ counts }) {
  const { t } = useTranslation('board');
  return (
    <Panel p="sm">
      <SimpleGrid cols={4} spacing={4} ta="center">
        {Object.entries(COUNTS).map(([name, label]) => (
          <div key={name} role="group" aria-label={t(label)}>
            <Text fz="h2" fw={800} lh={1.2} c={name === 'stuck' && counts.stuck ? 'var(--danger)' : undefined}>
              {counts[name]}
            </Text>
            <Text c="dimmed" size="xs" fw={600}>
              {t(label)}
            </Text>
          </div>
        ))}
      </SimpleGrid>
    </Panel>
  );
}

function Board({ board, onChooseArea }) {
  const [pointedAt, setPointedAt] = useState(null);
  return (
    <div className={classes.board}>
      <BoardLists board={board} onPoint={setPointedAt} />
      <Stack gap="md">
        <Counts counts={board.counts} />
        <BoardMap key={board.areaId} board={board} pointedAt={pointedAt} onChooseArea={onChooseArea} />
      </Stack>
    </div>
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
  const [chosen, choose] = useUrlParam('area');
  const areaId = chosen === ALL ? null : chosen;
  const summary = useApiQuery('opsGetBoardSummary');
  const board = useBoard(chosen);

  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')}>
        <AreaSelect radius="xl" allowDeselect={false} placeholder={t('allAreas')} value={areaId} onChange={choose} />
        <Button
          leftSection={<IoAdd size={20} />}
          disabled={!chosen}
          onClick={() => open(areaId ? `/orders/new?area=${areaId}` : '/orders/new')}
        >
          {t('orders:create.title')}
        </Button>
      </PageHeader>
      {chosen ? (
        <>
          <BusyAreas summaries={summary.data?.items ?? []} chosen={chosen} onChoose={choose} />
          <QueryView query={board}>{(data) => <Board board={data} onChooseArea={choose} />}</QueryView>
        </>
      ) : (
        <FirstArea summary={summary} />
      )}
    </>
  );
}
