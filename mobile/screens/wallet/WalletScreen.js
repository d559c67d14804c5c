import { TRANSACTION_TYPES } from '@sekka/core/contract/enums.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '../../components/transfers/FailureBanner.js';
import { NextDaySheet } from '../../components/transfers/NextDaySheet.js';
import { PendingBanner } from '../../components/transfers/PendingBanner.js';
import { Chips, Column, EmptyState, Header, QueryView, Row, Screen } from '../../components/ui/index.js';
import { BalanceCard } from '../../components/wallet/BalanceCard.js';
import { PayInNews } from '../../components/wallet/PayInNews.js';
import { Shortcut } from '../../components/wallet/Shortcut.js';
import { TransactionList } from '../../components/wallet/TransactionList.js';
import { TransactionSheet } from '../../components/wallet/TransactionSheet.js';
import { useOpenLink } from '../../context/LinkContext.js';
import { useTransferQuote } from '../../hooks/transfers/useTransfers.js';
import { useToday } from '../../hooks/useToday.js';
import { useTransactions, useWallet } from '../../hooks/wallet/useWallet.js';

export function WalletScreen({ navigation }) {
  const { t } = useTranslation('wallet');
  const today = useToday();
  const openLink = useOpenLink();
  const [type, setType] = useState();
  const [openRow, setOpenRow] = useState(null);
  const [isAsking, setIsAsking] = useState(false);
  const wallet = useWallet();
  const quote = useTransferQuote();
  const transactions = useTransactions(type);

  function closeSheets() {
    setOpenRow(null);
    setIsAsking(false);
  }

  const goTo = (screen, params) => () => {
    closeSheets();
    navigation.navigate(screen, params);
  };

  function openSource(link) {
    closeSheets();
    openLink(link);
  }

  const shortcuts = (
    <Row gap="sm">
      <Shortcut icon="stats-chart" label={t('trips')} onPress={goTo('Trips')} />
      <Shortcut icon="paper-plane" label={t('transfers:title')} onPress={goTo('Transfers')} />
    </Row>
  );
  const header = <Header title={t('title')} trailing={shortcuts} />;

  if (!wallet.data) {
    return (
      <Screen inTabs header={header}>
        <QueryView query={wallet} />
      </Screen>
    );
  }

  const filters = [{ label: t('all') }, ...TRANSACTION_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))];
  const summary = (
    <Column gap="sm">
      <BalanceCard
        wallet={wallet.data}
        quote={quote.data}
        today={today}
        onTransfer={() => setIsAsking(true)}
        onMethod={goTo('PayoutMethod')}
        onPayIn={goTo('PayIn')}
      />
      <PayInNews />
      <FailureBanner quote={quote.data} onFix={goTo('PayoutMethod')} />
      {quote.data?.pending.map((transfer) => (
        <PendingBanner key={transfer.id} transfer={transfer} today={today} />
      ))}
      <Chips label={t('filter')} options={filters} value={type} onChange={setType} bleed="lg" />
    </Column>
  );
  const nothing = type ? 'noneOfType' : 'empty';

  return (
    <Screen inTabs scroll={false} header={header}>
      <TransactionList
        query={transactions}
        today={today}
        header={summary}
        empty={<EmptyState compact title={t(`${nothing}.title`)} text={t(`${nothing}.text`)} />}
        onRefresh={() => Promise.all([wallet, quote, transactions].map((query) => query.refetch()))}
        onOpen={setOpenRow}
      />
      {isAsking && <NextDaySheet today={today} onAddMethod={goTo('PayoutMethod')} onClose={closeSheets} />}
      {openRow && (
        <TransactionSheet
          row={openRow}
          today={today}
          onOpenSource={openSource}
          onQuestion={goTo('ReportProblem', {
            question: true,
            transactionId: openRow.id,
            orderId: openRow.orderId ?? undefined,
          })}
          onClose={closeSheets}
        />
      )}
    </Screen>
  );
}
