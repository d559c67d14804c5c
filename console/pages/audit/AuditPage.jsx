import { Group } from '@mantine/core';
import { LIMITS } from '@sekka/core/rules/limits.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField, FilterSelect, PageHeader, Panel } from '../../components/index.js';
import { useApiQuery, useUrlParam } from '../../hooks/index.js';
import { AuditTable } from './AuditTable.jsx';

export function Page() {
  const { t, i18n } = useTranslation('audit');
  const [staffId, setStaffId] = useUrlParam('staff');
  const [action, setAction] = useUrlParam('action');
  const [date, setDate] = useState(null);
  const members = useApiQuery('opsListStaff', { query: { limit: LIMITS.pageRows } }).data?.items ?? [];
  const names = Object.fromEntries(members.map(({ id, name }) => [id, name]));
  const actions = t('did', { returnObjects: true });
  const choices = (words) => ({
    values: Object.keys(words).sort((a, b) => words[a].localeCompare(words[b], i18n.language)),
    wordsOf: (value) => words[value],
  });

  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')} />
      <Panel>
        <Group gap="xs" align="flex-start">
          <FilterSelect label={t('who')} all={t('anyone')} value={staffId} onChange={setStaffId} {...choices(names)} />
          <FilterSelect
            label={t('what')}
            all={t('anything')}
            value={action}
            onChange={setAction}
            {...choices(actions)}
          />
          <DateField
            aria-label={t('day')}
            radius="xl"
            w={200}
            echo={null}
            error={date?.mistyped}
            value={date}
            onChange={setDate}
          />
        </Group>
        <AuditTable query={{ staffId, action, date: date?.mistyped ? null : date }} />
      </Panel>
    </>
  );
}
