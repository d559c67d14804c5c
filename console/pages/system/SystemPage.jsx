import { SimpleGrid } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { PageHeader, QueryView } from '../../components/index.js';
import { useApiQuery } from '../../hooks/index.js';
import { FailedWebhooks } from './FailedWebhooks.jsx';
import { PartCard } from './PartCard.jsx';

export function Page() {
  const { t } = useTranslation('system');
  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')} />
      <QueryView query={useApiQuery('opsGetSystem', {}, { refreshOn: ['alert'] })}>
        {({ parts, waitingJobs }) => (
          <SimpleGrid cols={{ base: 1, md: 2, lg: 3 }}>
            {parts.map((part) => (
              <PartCard key={part.name} part={part} waiting={part.name === 'jobs' && waitingJobs} />
            ))}
          </SimpleGrid>
        )}
      </QueryView>
      <FailedWebhooks />
    </>
  );
}
