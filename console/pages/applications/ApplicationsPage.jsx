import { Badge, Button, Tabs } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkDone } from 'react-icons/io5';
import { Route, Routes } from 'react-router';
import { Ago, PagedTable, PageHeader, Panel } from '../../components/index.js';
import { useFormat, useOpen, usePagedQuery, useUrlParam } from '../../hooks/index.js';
import { useCaptainColumns } from '../captains/useCaptainColumns.jsx';
import { Review } from './Review.jsx';

const useQueue = (route) => usePagedQuery(route, {}, { refreshOn: ['application'] });

function useQueues() {
  const { t } = useTranslation('applications');
  const { fullDate } = useFormat();
  const since = (accessor, title) => ({ accessor, title, render: (row) => <Ago at={row[accessor]} /> });
  const kinds = {
    accessor: 'kinds',
    title: t('documents'),
    render: (row) => row.kinds.map((kind) => t(`kinds.${kind}`)).join(' · '),
  };
  const expiry = { accessor: 'expiresOn', title: t('lastDay'), render: ({ expiresOn }) => fullDate(expiresOn) };
  return [
    { name: 'applicants', query: useQueue('opsListApplications'), columns: [since('submittedAt', t('sent'))] },
    { name: 'retakes', query: useQueue('opsListRetakes'), columns: [kinds, since('uploadedAt', t('retaken'))] },
    { name: 'lapsed', query: useQueue('opsListLapsed'), columns: [kinds, expiry] },
  ];
}

const Count = ({ query: { items, hasNextPage } }) =>
  items.length > 0 && (
    <Badge variant="light" color="neutral" px={7}>
      <bdi dir="ltr">{`${items.length}${hasNextPage ? '+' : ''}`}</bdi>
    </Badge>
  );

function Queues() {
  const { t } = useTranslation('applications');
  const open = useOpen();
  const who = useCaptainColumns();
  const queues = useQueues();
  const [tab, setTab] = useUrlParam('tab', queues[0].name);
  const chosen = queues.find(({ name }) => name === tab) ?? queues[0];
  const [first] = chosen.query.items;
  const review = ({ id }) => open(`/applications/${id}`);
  const words = { title: t(`queues.${chosen.name}.empty`), text: t(`queues.${chosen.name}.emptyText`) };

  return (
    <>
      <PageHeader title={t('title')} subtitle={t(`queues.${chosen.name}.subtitle`)}>
        {first && chosen.name !== 'lapsed' && <Button onClick={() => review(first)}>{t('start')}</Button>}
      </PageHeader>
      <Panel pt="xs">
        <Tabs value={chosen.name} onChange={setTab}>
          <Tabs.List mb="md">
            {queues.map(({ name, query }) => (
              <Tabs.Tab key={name} value={name} rightSection={<Count query={query} />}>
                {t(`queues.${name}.title`)}
              </Tabs.Tab>
            ))}
          </Tabs.List>
          <Tabs.Panel key={chosen.name} value={chosen.name}>
            <PagedTable
              query={chosen.query}
              columns={[...who, ...chosen.columns]}
              empty={{ icon: IoCheckmarkDone, tone: 'success', ...words }}
              onOpen={review}
            />
          </Tabs.Panel>
        </Tabs>
      </Panel>
    </>
  );
}

export const Page = () => (
  <Routes>
    <Route index element={<Queues />} />
    <Route path=":id" element={<Review />} />
  </Routes>
);
