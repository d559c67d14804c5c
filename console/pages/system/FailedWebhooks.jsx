import { Anchor, Button } from '@mantine/core';
import { SECOND } from '@sekka/core/rules/time.js';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkDone } from 'react-icons/io5';
import { Link } from 'react-router';
import { PagedTable, Panel, UserText, When } from '../../components/index.js';
import { useApiMutation, usePagedQuery } from '../../hooks/index.js';

function Retry({ id, ...props }) {
  const { t } = useTranslation('system', { keyPrefix: 'webhooks' });
  const retry = useApiMutation('opsRetryWebhooks', { done: t('retried') });
  return (
    <Button variant="default" loading={retry.isPending} onClick={() => retry.mutate({ body: { id } })} {...props}>
      {t(id ? 'retry' : 'retryAll')}
    </Button>
  );
}

function EventName({ type }) {
  const { t } = useTranslation();
  const name = type.replace('order.', '');
  return t([`orderStatus.${name}`, `system:webhooks.events.${name}`], { defaultValue: type });
}

const orderOf = ({ orderId, externalId }) =>
  orderId && (
    <Anchor component={Link} to={`/orders/${orderId}`} inherit>
      <bdi>{externalId}</bdi>
    </Anchor>
  );

export function FailedWebhooks() {
  const { t } = useTranslation('system', { keyPrefix: 'webhooks' });
  const failed = usePagedQuery('opsListFailedWebhooks', {}, { refetchInterval: 3 * SECOND });
  const nextTryOf = ({ nextTryAt }) => (nextTryAt ? <When at={nextTryAt} /> : t('givenUp'));

  return (
    <Panel title={t('title')} hint={t('hint')} actions={failed.items.length > 1 && <Retry />}>
      <PagedTable
        query={failed}
        empty={{ icon: IoCheckmarkDone, tone: 'success', title: t('none') }}
        columns={[
          { accessor: 'externalId', title: t('order'), noWrap: true, render: orderOf },
          { accessor: 'type', title: t('event'), noWrap: true, render: ({ type }) => <EventName type={type} /> },
          { accessor: 'createdAt', title: t('since'), render: ({ createdAt }) => <When at={createdAt} /> },
          { accessor: 'failures', title: t('tries') },
          { accessor: 'lastError', title: t('error'), render: ({ lastError }) => <UserText>{lastError}</UserText> },
          { accessor: 'nextTryAt', title: t('nextTry'), render: nextTryOf },
          { accessor: 'id', title: t('action'), render: ({ id }) => <Retry id={id} size="xs" /> },
        ]}
      />
    </Panel>
  );
}
