import { Button } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkDone } from 'react-icons/io5';
import { Route, Routes } from 'react-router';
import { Ago, PagedTable, PageHeader, Panel } from '../../components/index.js';
import { useOpen, usePagedQuery } from '../../hooks/index.js';
import { useCaptainColumns } from '../captains/useCaptainColumns.jsx';
import { Review } from './Review.jsx';

function Queue() {
  const { t } = useTranslation('applications');
  const open = useOpen();
  const queue = usePagedQuery('opsListApplications', {}, { refreshOn: ['application'] });
  const review = ({ id }) => open(`/applications/${id}`);
  const sent = { accessor: 'submittedAt', title: t('sent'), render: ({ submittedAt }) => <Ago at={submittedAt} /> };

  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')}>
        {queue.items[0] && <Button onClick={() => review(queue.items[0])}>{t('start')}</Button>}
      </PageHeader>
      <Panel>
        <PagedTable
          query={queue}
          columns={[...useCaptainColumns(), sent]}
          empty={{ icon: IoCheckmarkDone, tone: 'success', title: t('empty.title'), text: t('empty.text') }}
          onOpen={review}
        />
      </Panel>
    </>
  );
}

export const Page = () => (
  <Routes>
    <Route index element={<Queue />} />
    <Route path=":id" element={<Review />} />
  </Routes>
);
