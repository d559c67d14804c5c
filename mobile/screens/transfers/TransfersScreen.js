import { useTranslation } from 'react-i18next';
import { TransferCard } from '../../components/transfers/TransferCard.js';
import { EmptyState, Header, PagedList, Screen } from '../../components/ui/index.js';
import { useTransfers } from '../../hooks/transfers/useTransfers.js';
import { useToday } from '../../hooks/useToday.js';

export function TransfersScreen({ navigation }) {
  const { t } = useTranslation('transfers');
  const today = useToday();
  const transfers = useTransfers();
  const fixMethod = () => navigation.navigate('PayoutMethod');
  return (
    <Screen scroll={false} header={<Header title={t('title')} subtitle={t('subtitle')} onBack={navigation.goBack} />}>
      <PagedList
        query={transfers}
        empty={<EmptyState title={t('empty.title')} text={t('empty.text')} />}
        renderItem={({ item, index }) => (
          <TransferCard transfer={item} today={today} onFix={index ? null : fixMethod} />
        )}
      />
    </Screen>
  );
}
