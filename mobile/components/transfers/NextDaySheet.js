import { errorMessage } from '@sekka/core/contract/app.js';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/DialogContext.js';
import { useFormat } from '../../context/FormatContext.js';
import { useRequestTransfer, useTransferQuote } from '../../hooks/transfers/useTransfers.js';
import { Banner, Button, FieldError, Inset, QueryView, Sheet, TotalRow, ValueRow } from '../ui/index.js';
import { Destination } from './Destination.js';
import { FailureBanner } from './FailureBanner.js';

/** The fee, the amount and the day come first, and the server charges nothing but what was shown. */
export function NextDaySheet({ today, onAddMethod, onClose }) {
  const { t } = useTranslation('transfers');
  const format = useFormat();
  const toast = useToast();
  const query = useTransferQuote({ staleTime: 0 });
  const request = useRequestTransfer(() => {
    onClose();
    toast(t('nextDay.done'));
  });
  const quoted = query.data;

  function mainAction() {
    if (quoted.refusal === 'payout_method_required') return { label: t('nextDay.addMethod'), onPress: onAddMethod };
    if (quoted.refusal && !request.isPending) return { variant: 'second', label: t('ok'), onPress: onClose };
    const amount = format.money((request.isPending ? request.variables.body.quoted : quoted).amountEgp);
    const onPress = () => request.mutate({ body: { quoted } });
    return { label: t('nextDay.confirm', { amount }), busy: request.isPending, onPress };
  }

  const footer = quoted && (
    <>
      {!quoted.refusal && <FieldError>{request.error?.message}</FieldError>}
      <Button {...mainAction()} />
    </>
  );

  return (
    <Sheet icon="flash" tone="accent" title={t('nextDay.title')} footer={footer} onClose={onClose}>
      {!quoted?.refusal && <FailureBanner quote={quoted} onFix={onAddMethod} />}
      <QueryView compact query={query}>
        {(quote) => <Quote quote={request.isPending ? request.variables.body.quoted : quote} today={today} />}
      </QueryView>
    </Sheet>
  );
}

function Quote({ quote, today }) {
  const { t, i18n } = useTranslation('transfers');
  const format = useFormat();
  const { refusal, destination, arrivesOn, weeklyOn } = quote;
  const freeIsAsSoon = weeklyOn <= arrivesOn;
  return (
    <>
      {refusal && <Banner tone="warning" text={errorMessage(refusal, i18n.language, quote)} />}
      {!refusal && freeIsAsSoon && (
        <Banner
          tone="success"
          icon="bulb"
          title={t('nextDay.wait.title', { fee: format.money(quote.feeEgp) })}
          text={t(weeklyOn === today ? 'nextDay.wait.today' : 'nextDay.wait.tomorrow')}
        />
      )}
      <Inset>
        <ValueRow label={t('wallet:balance')} egp={quote.balanceEgp} />
        <ValueRow label={t('fee')} egp={-quote.feeEgp} />
        {quote.amountEgp > 0 && <TotalRow label={t('nextDay.youGet')} egp={quote.amountEgp} />}
      </Inset>
      {destination && (
        <Inset>
          {!refusal && <ValueRow label={t('nextDay.arrives')} value={format.day(arrivesOn)} />}
          <ValueRow label={t('nextDay.freeOne')} value={format.day(weeklyOn)} />
          <Destination destination={destination} />
        </Inset>
      )}
    </>
  );
}
