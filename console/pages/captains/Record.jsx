import { Group, Text } from '@mantine/core';
import { CaptainRecord } from '@sekka/core/contract/record.js';
import { useTranslation } from 'react-i18next';
import { Money, Panel } from '../../components/index.js';
import { useApiQuery, useFormat } from '../../hooks/index.js';

export const RECORD_FIGURES = Object.keys(CaptainRecord.shape);

export function RecordFigure({ record, name }) {
  const { number, percent } = useFormat();
  const value = record?.[name] ?? null;
  if (value === null) return '–';
  return name.endsWith('Pct') ? percent(value) : number(value);
}

const Tile = ({ label, children, ...props }) => (
  <div role="group" aria-label={label}>
    <Text c="dimmed" size="xs" fw={600}>
      {label}
    </Text>
    <Text component="div" fz="h2" fw={800} {...props}>
      {children}
    </Text>
  </div>
);

export function Record({ captain: { id, balanceEgp } }) {
  const { t } = useTranslation('captains');
  const { data: record } = useApiQuery('opsGetRecord', { params: { id } });
  const owes = balanceEgp < 0;
  return (
    <Panel title={t('record.title')} hint={t('record.hint')}>
      <Group justify="space-between" gap="12px 28px">
        {RECORD_FIGURES.map((name) => (
          <Tile key={name} label={t(`record.${name}`)}>
            <RecordFigure record={record} name={name} />
          </Tile>
        ))}
        <Tile label={t(owes ? 'owes' : 'balance')} c={owes ? 'danger' : undefined}>
          <Money egp={Math.abs(balanceEgp)} fw="inherit" />
        </Tile>
      </Group>
    </Panel>
  );
}
