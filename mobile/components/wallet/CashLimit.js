import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { useCashStanding } from '../../hooks/wallet/useWallet.js';
import { Banner, Button, Card, CardHeading, Column, ProgressBar, Sheet, Text, ValueRow } from '../ui/index.js';

const TONES = { owing: 'accent', near: 'warning', reached: 'danger' };

/** The captain's debt in words, with an action that opens the `sheet` on settling it. Null where there is no debt. */
function useDebt() {
  const { t } = useTranslation('wallet');
  const format = useFormat();
  const standing = useCashStanding();
  const [isOpen, setIsOpen] = useState(false);
  if (!standing?.owedEgp) return null;
  const figures = { owed: format.money(standing.owedEgp), room: format.money(standing.roomEgp) };
  return {
    ...standing,
    tone: TONES[standing.level],
    title: t(`limit.${standing.level}`),
    text: t(standing.level === 'reached' ? 'limit.noRoom' : 'limit.room', figures),
    action: { label: t('settle.title'), onPress: () => setIsOpen(true) },
    sheet: isOpen && <SettleSheet owed={figures.owed} onClose={() => setIsOpen(false)} />,
  };
}

/** For the Wallet: any debt, against the limit. */
export function CashLimitCard() {
  const { t } = useTranslation('wallet');
  const debt = useDebt();
  if (!debt) return null;
  return (
    <Card>
      <Column gap="sm">
        <Text variant="strong">{debt.title}</Text>
        <ProgressBar label={t('limit.label')} value={debt.share} color={debt.tone} />
        <ValueRow label={t('limit.label')} egp={debt.cashLimitEgp} />
        <Text variant="small">{debt.text}</Text>
      </Column>
      <Button compact variant="second" {...debt.action} />
      {debt.sheet}
    </Card>
  );
}

/** For Home: nothing until the limit is near. */
export function CashLimitWarning() {
  const debt = useDebt();
  if (!debt || debt.level === 'owing') return null;
  return (
    <>
      <Banner icon="cash" tone={debt.tone} title={debt.title} text={debt.text} action={debt.action} />
      {debt.sheet}
    </>
  );
}

function SettleSheet({ owed, onClose }) {
  const { t } = useTranslation('wallet');
  const navigation = useNavigation();

  function askSupport() {
    onClose();
    navigation.navigate('Chat');
  }

  return (
    <Sheet
      title={t('settle.title')}
      footer={<Button icon="chatbubbles" label={t('settle.ask')} onPress={askSupport} />}
      onClose={onClose}
    >
      <Text>{t('settle.why', { owed })}</Text>
      <CardHeading icon="bicycle" tone="success" title={t('settle.work.title')} meta={t('settle.work.text')} />
      <CardHeading icon="receipt" tone="info" title={t('settle.deposit.title')} meta={t('settle.deposit.text')} />
    </Sheet>
  );
}
