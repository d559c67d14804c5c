import { HAND_BACK_REASONS } from '@sekka/core/contract/orders.js';
import { LIMITS } from '@sekka/core/rules/limits.js';
import { handBackTerms, storeWaitStart, waitPayEgp } from '@sekka/core/rules/orders/storeWait.js';
import { MINUTE, SECOND } from '@sekka/core/rules/time.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useClockTime } from '../../hooks/delivery/useOrderTimes.js';
import { useSave } from '../../hooks/outbox/useSave.js';
import { useConfig } from '../../hooks/useAppData.js';
import { useServerTime } from '../../hooks/useCountdown.js';
import { GuaranteeWarning } from '../shifts/GuaranteeWarning.js';
import { Banner, Button, ChoiceGroup, ChoiceRow, Field, FieldError, Sheet } from '../ui/index.js';
import { TapGuard } from './TapGuard.js';

/** What handing the order back now would pay and cost. */
function Terms({ order }) {
  const { t } = useTranslation('delivery');
  const { money } = useFormat();
  const config = useConfig();
  const clockTime = useClockTime();
  const now = useServerTime((time) => time - (time % SECOND));
  const { payEgp, countsAsPassed } = handBackTerms(order, config, now);
  const lostEgp = waitPayEgp(order, config, now);
  const freeFrom =
    countsAsPassed && order.arrivedAt && storeWaitStart(order).getTime() + config.longWaitMinutes * MINUTE;
  const laterPayEgp = freeFrom && handBackTerms(order, config, freeFrom).payEgp;

  const sentences = [
    t(countsAsPassed ? 'handBack.counts' : 'handBack.free'),
    freeFrom &&
      t(laterPayEgp ? 'handBack.paidFrom' : 'handBack.freeFrom', {
        time: clockTime(Math.ceil(freeFrom / MINUTE) * MINUTE),
        amount: money(laterPayEgp),
      }),
    lostEgp > 0 && t('handBack.losesWait', { amount: money(lostEgp) }),
    order.arrivedAt && order.cashToStoreEgp > 0 && t('advice.getCashBack', { amount: money(order.cashToStoreEgp) }),
  ];
  return (
    <>
      <Banner
        tone={countsAsPassed ? 'warning' : 'success'}
        title={payEgp > 0 ? t('handBack.pays', { amount: money(payEgp) }) : t('handBack.paysNothing')}
        text={sentences.filter(Boolean).join('\n')}
      />
      {countsAsPassed && <GuaranteeWarning />}
    </>
  );
}

const appliesTo = (order) => (reason) =>
  ({ not_ready: Boolean(order.arrivedAt), order_changed: order.revision > order.acceptedRevision })[reason] ?? true;

/** Gives the order up before pickup. A captain whose goods another has taken is asked for no reason. */
export function HandBackSheet({ order, visible, onClose }) {
  const { t } = useTranslation('delivery');
  const { delivery } = useServices();
  const save = useSave();
  const [chosen, setChosen] = useState(null);
  const [note, setNote] = useState('');
  const [wasTried, setWasTried] = useState(false);
  const reason = order.goodsElsewhere ? 'other' : chosen;

  function handBack() {
    setWasTried(true);
    if (reason) save(delivery.handBack({ reason, note: (chosen === 'other' && note.trim()) || null }));
  }

  const footer = (
    <>
      {wasTried && !reason && <FieldError>{t('handBack.chooseReason')}</FieldError>}
      <TapGuard>
        <Button variant="second" icon="swap-horizontal" label={t('handBack.action')} onPress={handBack} />
      </TapGuard>
    </>
  );

  return (
    <Sheet visible={visible} title={t('handBack.title')} footer={footer} onClose={onClose}>
      <Terms order={order} />
      {!order.goodsElsewhere && (
        <ChoiceGroup label={t('handBack.chooseReason')}>
          {HAND_BACK_REASONS.filter(appliesTo(order)).map((each) => (
            <ChoiceRow
              key={each}
              label={t(`handBack.reasons.${each}`)}
              selected={each === chosen}
              onPress={() => setChosen(each)}
            />
          ))}
        </ChoiceGroup>
      )}
      {chosen === 'other' && (
        <Field autoFocus label={t('handBack.note')} value={note} maxLength={LIMITS.noteLength} onChangeText={setNote} />
      )}
    </Sheet>
  );
}
