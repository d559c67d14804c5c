import { Anchor, Stack, Text, VisuallyHidden } from '@mantine/core';
import { TRANSACTION_TYPES } from '@sekka/core/contract/enums.js';
import { useTranslation } from 'react-i18next';
import { IoWalletOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { FilterSelect, Money, PagedTable, StatusBadge, UserText, When } from '../../components/index.js';
import { useFormat, usePagedQuery, useStaff, useUrlParam } from '../../hooks/index.js';
import { ReverseButton } from '../money/ReverseButton.jsx';

export function Ledger({ query: { captainId: id } }) {
  const { t } = useTranslation('captains');
  const { ltr } = useFormat();
  const { can } = useStaff();
  const [type, setType] = useUrlParam('type');
  const typeName = (each) => t(`ledger.types.${each}`);

  function causeOf({ reason, receipt, orderId }) {
    const words = t(`ledger.reasons.${reason}`, { receipt: ltr(receipt), defaultValue: '' });
    if (!orderId || !can('opsGetOrder')) return words;
    return (
      <Anchor component={Link} to={`/orders/${orderId}`} inherit fw="inherit">
        {words || t('order')}
      </Anchor>
    );
  }

  const reasonOf = (row) => (
    <>
      {causeOf(row)}
      <Text size="xs" c="dimmed">
        <UserText>{row.note ?? row.storeName}</UserText>
      </Text>
    </>
  );

  function undoOf(row) {
    if (row.reason !== 'deposit') return null;
    return row.reversed ? <StatusBadge>{t('money:reverse.reversed')}</StatusBadge> : <ReverseButton deposit={row} />;
  }

  return (
    <Stack>
      <FilterSelect
        label={t('ledger.type')}
        all={t('ledger.anyType')}
        values={TRANSACTION_TYPES}
        wordsOf={typeName}
        value={type}
        onChange={setType}
      />
      <PagedTable
        query={usePagedQuery('opsListTransactions', { params: { id }, query: { type } })}
        empty={{ icon: IoWalletOutline, title: t('ledger.none'), text: t('ledger.noneText') }}
        columns={[
          { accessor: 'type', title: t('ledger.type'), render: (row) => <b>{typeName(row.type)}</b> },
          { accessor: 'reason', title: t('reason'), render: reasonOf },
          { accessor: 'createdAt', title: t('time'), render: ({ createdAt }) => <When at={createdAt} /> },
          { accessor: 'amountEgp', title: t('amount'), render: ({ amountEgp }) => <Money egp={amountEgp} signed /> },
          { accessor: 'reversed', title: <VisuallyHidden>{t('money:reverse.action')}</VisuallyHidden>, render: undoOf },
        ]}
      />
    </Stack>
  );
}
