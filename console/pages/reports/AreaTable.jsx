import { Anchor } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { PagedTable, StatusBadge } from '../../components/index.js';
import { useAreas, useFormat } from '../../hooks/index.js';
import { Figure } from './figures.jsx';

// An area that loses this share of its orders is marked.
const WORRYING_LOSS = 0.05;

export function AreaTable({ areas, period, onChoose }) {
  const { t } = useTranslation('reports');
  const { percent } = useFormat();
  const { areaName } = useAreas();

  const figureOf = (name, area) => (
    <Figure name={name} value={area[name]} period={{ ...period, areaId: area.areaId }} />
  );
  const column = (name) => ({ accessor: name, title: t(`figures.${name}`), render: (area) => figureOf(name, area) });

  const nameOf = ({ areaId }) => (
    <Anchor component="button" inherit ta="start" onClick={() => onChoose(areaId)}>
      {areaName(areaId) || t('noArea')}
    </Anchor>
  );

  function lossOf(area) {
    const share = area.lost / (area.delivered + area.returned + area.cancelled + area.lost);
    if (!(share >= WORRYING_LOSS)) return figureOf('lost', area);
    return (
      <StatusBadge tone="danger">
        {figureOf('lost', area)} · {percent(Math.round(100 * share))}
      </StatusBadge>
    );
  }

  return (
    <PagedTable
      query={{ data: { items: areas } }}
      idAccessor="areaId"
      empty={{ title: t('empty.title'), text: t('empty.text') }}
      columns={[
        { accessor: 'areaId', title: t('area'), render: nameOf },
        ...['posted', 'delivered', 'returned', 'cancelled'].map(column),
        { ...column('lost'), render: lossOf },
        ...['doorMinutes', 'onlineHours', 'costPerOrderEgp'].map(column),
      ]}
    />
  );
}
