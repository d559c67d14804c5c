import { Button, Grid, Switch, Text } from '@mantine/core';
import { searchKey } from '@sekka/core/rules/typing.js';
import { lazy, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoMapOutline } from 'react-icons/io5';
import { Link, Route, Routes } from 'react-router';
import { confirm, PagedTable, PageHeader, Panel, SearchField } from '../../components/index.js';
import { useApiMutation, useAreas, useFormat, useUrlParam } from '../../hooks/index.js';
import { closingWarning } from '../shifts/closingWarning.js';
import { AreaPanel } from './AreaPanel.jsx';
import { ImportAreas } from './ImportAreas.jsx';

// The drawing library is large, so it is fetched only when it is needed.
const DrawArea = lazy(() => import('./DrawArea.jsx').then((module) => ({ default: module.DrawArea })));

function OpenSwitch({ area }) {
  const { t } = useTranslation('areas');
  const name = useFormat().localized(area);
  const update = useApiMutation('opsUpdateArea');

  const confirmClosing = async () =>
    confirm({
      title: t('closing.title', { name }),
      text: `${t('closing.text')} ${await closingWarning(area.id)}`,
      tone: 'danger',
    });

  async function toggle() {
    if (!area.open || (await confirmClosing())) update.mutate({ params: { id: area.id }, body: { open: !area.open } });
  }

  return <Switch checked={area.open} onChange={toggle} color="success" label={t(area.open ? 'open' : 'closed')} />;
}

function AreaList() {
  const { t } = useTranslation('areas');
  const { localized } = useFormat();
  const { query, areas, governorateName } = useAreas();
  const [search, setSearch] = useState('');
  const [chosenId, choose] = useUrlParam('id');
  const items = areas
    .filter((area) =>
      searchKey(`${area.nameAr} ${area.nameEn} ${governorateName(area.governorateId)}`).includes(search),
    )
    .sort((a, b) => a.governorateId - b.governorateId);
  const chosen = items.find(({ id }) => id === chosenId) ?? items[0];
  const emptyWords = search ? 'noMatch' : 'empty';

  const nameOf = (area) => (
    <Text size="sm" fw={700}>
      {localized(area)}
    </Text>
  );

  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')}>
        <Button component={Link} to="/areas/import" variant="default">
          {t('import.title')}
        </Button>
        <Button component={Link} to="/areas/draw" leftSection={<IoAdd size={20} />}>
          {t('draw.title')}
        </Button>
      </PageHeader>
      <Grid gap="lg" grow>
        <Grid.Col span={{ base: 12, md: 6.5 }}>
          <Panel>
            <SearchField label={t('search')} onSearch={(text) => setSearch(searchKey(text))} />
            <PagedTable
              query={{ ...query, items }}
              empty={{ icon: IoMapOutline, title: t(`${emptyWords}.title`), text: t(`${emptyWords}.text`) }}
              onOpen={({ id }) => choose(id)}
              rowStyle={(area) => (area === chosen ? { background: 'var(--accent-wash)' } : undefined)}
              columns={[
                { accessor: 'name', title: t('area'), render: nameOf },
                {
                  accessor: 'governorateId',
                  title: t('governorate'),
                  render: (area) => governorateName(area.governorateId),
                },
                { accessor: 'open', title: t('status'), noWrap: true, render: (area) => <OpenSwitch area={area} /> },
              ]}
            />
          </Panel>
        </Grid.Col>
        {chosen && (
          <Grid.Col span={{ base: 12, md: 5.5 }}>
            <AreaPanel area={chosen} />
          </Grid.Col>
        )}
      </Grid>
    </>
  );
}

export const Page = () => (
  <Routes>
    <Route index element={<AreaList />} />
    <Route path="draw" element={<DrawArea />} />
    <Route path="import" element={<ImportAreas />} />
  </Routes>
);
