import { Button, Group } from '@mantine/core';
import { ORDER_STATUSES } from '@sekka/core/contract/enums.js';
import { useTranslation } from 'react-i18next';
import { IoAdd } from 'react-icons/io5';
import { Link } from 'react-router';
import { PageHeader, Panel } from '../../components/index.js';
import { useListFilters } from '../../components/useListFilters.jsx';
import { OrderTable } from './OrderTable.jsx';

export function OrderList() {
  const { t } = useTranslation('orders');
  const { search, status, areaId, controls, noMatch } = useListFilters(t('search'), 'orderStatus', ORDER_STATUSES);
  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')}>
        <Button component={Link} to="/orders/new" leftSection={<IoAdd size={20} />}>
          {t('create.title')}
        </Button>
      </PageHeader>
      <Panel>
        <Group gap="xs">{controls}</Group>
        <OrderTable query={{ q: search, status, areaId }} empty={noMatch} />
      </Panel>
    </>
  );
}
